import { searchItems } from "@paytide/shared";
import { useDeferredValue, useMemo, useState, type ReactElement } from "react";

import { AppText, Icon, ItemRow, RowGroup, type SelectOption } from "../ui";
import { SearchBox } from "./SearchBox";

/** A sheet renders all its rows, so the options past this count are reached by searching. */
const MAX_ROW_COUNT = 40;

interface OptionListProps<Value> {
  options: readonly SelectOption<Value>[];
  selectedOption: SelectOption<Value> | undefined;
  onSelect: (option: SelectOption<Value>) => void;
}

export function OptionList<Value>({
  options,
  selectedOption,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  const [searchText, setSearchText] = useState("");
  const query = useDeferredValue(searchText);
  const matches = useMemo(
    () => searchItems(options, query, ({ label }) => label),
    [options, query],
  );

  return (
    <>
      {options.length > MAX_ROW_COUNT && (
        <SearchBox label="Search" value={searchText} onChangeText={setSearchText} />
      )}
      {matches.length === 0 ? (
        <AppText color="muted" align="center">
          Nothing matches. Try part of a name.
        </AppText>
      ) : (
        <RowGroup>
          {matches.slice(0, MAX_ROW_COUNT).map((option) => (
            <ItemRow
              key={String(option.value)}
              title={option.label}
              caption={option.caption}
              icon={option.icon}
              isSelected={option === selectedOption}
              titleColor={option === selectedOption ? "accent" : "text"}
              trailing={option === selectedOption && <Icon name="check" />}
              onPress={() => onSelect(option)}
            />
          ))}
        </RowGroup>
      )}
      {matches.length > MAX_ROW_COUNT && (
        <AppText variant="caption" color="muted" align="center">
          Search to find {matches.length - MAX_ROW_COUNT} more.
        </AppText>
      )}
    </>
  );
}
