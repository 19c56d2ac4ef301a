import type { ReactElement } from "react";

import { Icon } from "../ui";
import { TextBox, type TextBoxProps } from "./TextBox";

type SearchBoxProps = Pick<TextBoxProps, "label" | "value" | "onChangeText">;

export function SearchBox(props: SearchBoxProps): ReactElement {
  return (
    <TextBox
      {...props}
      placeholder={props.label}
      inputMode="search"
      autoCorrect={false}
      clearButtonMode="while-editing"
      leading={<Icon name="search" size={14} color="muted" />}
    />
  );
}
