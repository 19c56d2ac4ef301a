import { buildDeleteChange } from "@paytide/shared";
import { act, renderHook, waitFor } from "@testing-library/react-native";

import { triggerHaptic } from "@/services/haptics";
import { useServices } from "@/services/ServicesProvider";
import { showToast } from "@/services/toast";
import { buildBill, buildBudgetData } from "@test/builders";
import { createFakeServices } from "@test/jest/createFakeServices";

import {
  StoreProvider,
  useBudgetData,
  useCashflowData,
  useSaveChanges,
  useSaveUserSettings,
  useSessionStatus,
  useUserSettings,
} from ".";

jest.mock("@/services/haptics");
jest.mock("@/services/ServicesProvider");
jest.mock("@/services/toast");

const DELETE_RENT = [buildDeleteChange("bill", "rent")];
const UNDO_OPTIONS = { successMessage: "Bill deleted", canUndo: true };

async function renderStoreHooks() {
  const services = createFakeServices({ budgetData: buildBudgetData({ bills: [buildBill()] }) });
  jest.mocked(useServices).mockReturnValue(services);
  const { result } = renderHook(
    () => ({
      status: useSessionStatus(),
      bills: useBudgetData().bills,
      cashflowData: useCashflowData(),
      settings: useUserSettings(),
      saveChanges: useSaveChanges(),
      saveSettings: useSaveUserSettings(),
    }),
    { wrapper: StoreProvider },
  );
  await waitFor(() => expect(result.current.status).toBe("ready"));
  return { result, services };
}

function pressToastAction() {
  return act(async () => jest.mocked(showToast).mock.lastCall?.[0].action?.onPress());
}

beforeEach(() => jest.clearAllMocks());

it("applies a save with a haptic and the success message", async () => {
  const { result } = await renderStoreHooks();

  await act(() => result.current.saveChanges(DELETE_RENT, { successMessage: "Bill deleted" }));

  expect(result.current.bills).toEqual([]);
  expect(triggerHaptic).toHaveBeenCalledWith("success");
  expect(showToast).toHaveBeenCalledWith({ type: "success", message: "Bill deleted" });
});

it("shows a failed save and resolves to false", async () => {
  const { result, services } = await renderStoreHooks();
  services.storage.isFull = true;

  const isSaved = await act(() => result.current.saveChanges(DELETE_RENT));

  expect(isSaved).toBe(false);
  expect(showToast).toHaveBeenCalledWith({
    type: "error",
    message: expect.stringContaining("out of storage"),
  });
});

it("still undoes a deletion after a double tap", async () => {
  const { result } = await renderStoreHooks();
  await act(() => result.current.saveChanges(DELETE_RENT, UNDO_OPTIONS));
  await act(() => result.current.saveChanges(DELETE_RENT, UNDO_OPTIONS));

  await pressToastAction();

  expect(result.current.bills).toMatchObject([{ id: "rent" }]);
});

it("undoes a change of settings", async () => {
  const { result } = await renderStoreHooks();
  await act(() => result.current.saveSettings({ bufferAmount: 10_000 }));
  await act(() => result.current.saveSettings({ bufferAmount: 20_000 }, { canUndo: true }));

  await pressToastAction();

  expect(result.current.settings.bufferAmount).toBe(10_000);
});

describe("useCashflowData", () => {
  it("keeps its identity after an edit that moves no money", async () => {
    const { result } = await renderStoreHooks();
    const previousData = result.current.cashflowData;
    const change = { recordType: "vehicle", recordId: "ute", fields: { name: "Ute" } } as const;

    const isSaved = await act(() => result.current.saveChanges([change]));

    expect(isSaved).toBe(true);
    expect(result.current.cashflowData).toBe(previousData);
  });

  it("follows an edit of a bill", async () => {
    const { result } = await renderStoreHooks();

    await act(() => result.current.saveChanges(DELETE_RENT));

    expect(result.current.cashflowData.bills).toEqual([]);
  });
});
