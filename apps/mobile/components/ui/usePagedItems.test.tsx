import { fireEvent, render, screen } from "@testing-library/react-native";

import { AppText } from "./AppText";
import { usePagedItems } from "./usePagedItems";

function PagedList({ itemCount }: { itemCount: number }) {
  const { visibleItems, showMoreButton } = usePagedItems(Array(itemCount).fill(null), 4);
  return (
    <>
      <AppText>{visibleItems.length} rows</AppText>
      {showMoreButton}
    </>
  );
}

it("adds one page of a long list for each press", () => {
  render(<PagedList itemCount={2_000} />);

  fireEvent.press(screen.getByRole("button", { name: "Show 20 more" }));

  expect(screen.getByText("24 rows")).toBeOnTheScreen();
});

it("removes the button after the last page", () => {
  render(<PagedList itemCount={7} />);

  fireEvent.press(screen.getByRole("button", { name: "Show 3 more" }));

  expect(screen.queryByRole("button")).not.toBeOnTheScreen();
});
