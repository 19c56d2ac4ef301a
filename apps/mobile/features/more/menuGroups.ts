import type { PaidFeature } from "@paytide/shared";

import type { IconName } from "@/components/ui";

export interface MenuItem {
  title: string;
  caption: string;
  icon: IconName;
  route: string;
  paidFeature?: PaidFeature;
}

export const MENU_GROUPS: { title: string; items: MenuItem[] }[] = [
  {
    title: "Your money",
    items: [
      {
        title: "Income",
        caption: "Pays, rosters and invoices",
        icon: "briefcase",
        route: "/income",
      },
      {
        title: "Transactions",
        caption: "Expenses and receipts",
        icon: "shopping-basket",
        route: "/transactions",
      },
      {
        title: "Set-asides",
        caption: "Money put aside for big costs",
        icon: "tint",
        route: "/set-asides",
      },
      {
        title: "Pay cycle",
        caption: "What's left, day by day",
        icon: "refresh",
        route: "/pay-cycle",
      },
    ],
  },
  {
    title: "Plan ahead",
    items: [
      {
        title: "Calendar",
        caption: "Pays, bills and shifts",
        icon: "calendar",
        route: "/calendar",
      },
      {
        title: "Leave planner",
        caption: "What time off will cost",
        icon: "sun-o",
        route: "/leave",
      },
      {
        title: "Simulations",
        caption: "Try a change before you make it",
        icon: "flask",
        route: "/simulations",
      },
      {
        title: "Reminders",
        caption: "What is coming, and when",
        icon: "bell",
        route: "/reminders",
      },
    ],
  },
  {
    title: "Records",
    items: [
      { title: "Reports", caption: "Share or save as PDF", icon: "file-pdf-o", route: "/reports" },
      { title: "Garage", caption: "Fuel, service and logbook", icon: "car", route: "/garage" },
    ],
  },
  {
    title: "Account",
    items: [
      {
        title: "Sharing",
        caption: "Budget with a partner",
        icon: "users",
        route: "/sharing",
        paidFeature: "sharing",
      },
      { title: "Plans", caption: "Free, Plus and Pro", icon: "star", route: "/plans" },
      {
        title: "Settings",
        caption: "Reminders, export and sign-out",
        icon: "cog",
        route: "/settings",
      },
    ],
  },
];
