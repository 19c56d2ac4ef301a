import { expect, type Page } from "@playwright/test";

import type { AccountContent } from "@dev/seed/buildServerDocuments";
import { createSeededAccount } from "@dev/seed/writeBudget";

import { buildBudgetData, TODAY } from "../../builders";
import { createUniqueEmail, TEST_PASSWORD } from "../../credentials";

/** Operates the app in one browser context through its accessible names, as a user would. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Sets the device clock to early afternoon in Sydney on `date`. The clock keeps running. */
  async setDate(date: string) {
    await this.page.clock.setSystemTime(new Date(`${date}T02:00:00Z`));
  }

  /** Starts the app anew with the device clock on `date`. Local storage is kept. */
  async launchOnDate(date: string) {
    await this.setDate(date);
    await this.page.goto("/");
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }

  /** Creates an account in the emulators and signs in to it with the device clock on `today`. */
  async startWithAccount({ today = TODAY, ...content }: AccountContent & { today?: string } = {}) {
    const email = createUniqueEmail();
    const account = await createSeededAccount({
      email,
      password: TEST_PASSWORD,
      budgetData: buildBudgetData(),
      ...content,
    });
    await this.launchOnDate(today);
    await this.signIn(email);
    await expect(this.getTab("Home")).toBeVisible({ timeout: 60_000 });
    return { email, ...account };
  }

  async signIn(email: string, password = TEST_PASSWORD) {
    await this.fillField("E-mail", email);
    await this.fillField("Password", password);
    await this.pressButton("Sign in");
  }

  /** A string matches the whole name. Screens under the current one are ignored. */
  getControl(role: Parameters<Page["getByRole"]>[0], name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getTab(name: string) {
    return this.getControl("tab", name);
  }

  getField(label: string) {
    return this.getControl("textbox", label);
  }

  /** A string matches an element's whole text. Inactive tabs and screens are ignored. */
  getText(text: string | RegExp) {
    const activeElements = this.page.locator(':visible:not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(activeElements);
  }

  async openTab(name: string) {
    await this.getTab(name).click();
  }

  /** Opens the screen behind a row of the More tab. */
  async openFromMore(rowTitle: string) {
    await this.openTab("More");
    await this.pressButton(new RegExp(`^${rowTitle}`));
  }

  /** Presses the last match, which is the one in the topmost sheet or dialog. */
  async pressButton(name: string | RegExp) {
    await this.getControl("button", name).last().click();
  }

  async selectChip(name: string) {
    await this.getControl("radio", name).last().click();
  }

  async toggleSwitch(name: string | RegExp) {
    await this.getControl("switch", name).click();
  }

  async fillField(label: string, text: string) {
    await this.getField(label).fill(text);
  }

  async pickDate(label: string, date: string) {
    await this.pressButton(new RegExp(`^${label}: `));
    await this.page.getByLabel(`${label} calendar`).fill(date);
  }

  async selectOption(label: string, optionLabel: string) {
    await this.pressButton(new RegExp(`^${label}: `));
    const sheet = this.getControl("dialog", label);
    await sheet.getByText(optionLabel, { exact: true }).click();
    await expect(sheet).toBeHidden();
  }
}
