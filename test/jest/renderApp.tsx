import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import type { AppServices } from "@/services/AppServices";
import { ServicesProvider } from "@/services/ServicesProvider";

import { buildBudgetData, TODAY } from "../builders";
import { createFakeServices, type FakeAccount } from "./createFakeServices";

type RenderAppOptions = FakeAccount & {
  /** The clock starts at 1 pm on this date in Sydney's summer time. */
  today?: string;
  /** Replacements for the default fakes. */
  services?: Partial<AppServices>;
};

/** Runs due timers and pending promises. `renderApp` installs Jest's fake timers. */
export async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app at `route`, signed in and synced with an in-memory server. */
export async function renderApp(route: string, options: RenderAppOptions = {}) {
  const { today = TODAY, services: overrides = {}, ...account } = options;
  jest.useFakeTimers({ now: new Date(`${today}T02:00:00Z`) });
  const fakeServices = createFakeServices({ budgetData: buildBudgetData(), ...account });
  // A spread would widen each fake to its interface, and hide the methods that tests call.
  const services = Object.assign(fakeServices, overrides);

  renderRouter("apps/mobile/app", {
    initialUrl: route,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await advanceTime();
  await advanceTime();
  return services;
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function pressButton(name: string | RegExp) {
  await pressControl("button", name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function pickDate(label: string, date: string) {
  await pressButton(new RegExp(`^${label}: `));
  await fillField(`${label} calendar`, date);
}
