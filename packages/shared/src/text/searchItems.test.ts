import { expect, it } from "vitest";

import { searchItems } from "./searchItems";

const NAMES = ["JB Hi-Fi", "Mum’s café tab", "Car insurance", "Home insurance"];

it.each([
  ["hifi", ["JB Hi-Fi"]],
  ["mum's cafe", ["Mum’s café tab"]],
  ["insurance CAR", ["Car insurance"]],
  ["boat", []],
  ["  ", NAMES],
])("finds the names that match %j", (searchText, expectedNames) => {
  expect(searchItems(NAMES, searchText, (name) => name)).toEqual(expectedNames);
});
