import { readReceiptContract, type ReceiptFields } from "@paytide/shared";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { BackendError } from "@/services/backend/BackendClient";
import { createFakePhotoService } from "@test/fakes/createFakePhotoService";
import { createFakeServices } from "@test/jest/createFakeServices";
import { pressButton, pressControl, renderApp } from "@test/jest/renderApp";

const FIELDS: ReceiptFields = { vendor: "Banksia Grocer", date: "2027-01-05", total: 2_345 };

async function takePhoto(readFields = async () => FIELDS) {
  const services = createFakeServices();
  services.backend.setHandler(readReceiptContract, readFields);
  await renderApp("/transaction/scan", { services });
  await pressButton("Take photo");
  return services;
}

async function scanReceipt(readFields?: () => Promise<ReceiptFields>) {
  const services = await takePhoto(readFields);
  await pressButton("Read receipt");
  return services;
}

it("shows progress while the receipt is read", async () => {
  await scanReceipt(() => new Promise(() => undefined));

  expect(await screen.findByText("Reading…")).toBeOnTheScreen();
});

it("crops with a screen reader's actions", async () => {
  const { photos } = await takePhoto();
  const cropPhoto = jest.spyOn(photos, "cropPhoto");
  fireEvent(await screen.findByTestId("crop-editor"), "layout", {
    nativeEvent: { layout: { width: 358, height: 600 } },
  });

  fireEvent(screen.getByLabelText("Crop top edge"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  await pressButton("Read receipt");

  expect(cropPhoto).toHaveBeenCalledWith(expect.anything(), {
    left: 0,
    top: 0.05,
    right: 1,
    bottom: 1,
  });
});

it("leaves an unread field empty and names it", async () => {
  await scanReceipt(async () => ({ ...FIELDS, date: null }));

  expect(await screen.findByText(/couldn't read the date/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Date: Choose a date")).toBeOnTheScreen();
});

it("points out a date that is probably misread", async () => {
  await scanReceipt(async () => ({ ...FIELDS, date: "2021-01-05" }));

  expect(await screen.findByText(/^Check the date/)).toBeOnTheScreen();
});

it("opens the empty form with the photo when the server refuses", async () => {
  const refusal = { reason: "dailyLimitReached", userMessage: "You've used today's scans." };

  await scanReceipt(() => Promise.reject(new BackendError("refused", { refusal })));

  expect(await screen.findByText("You've used today's scans.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("");
  expect(screen.getByLabelText("View receipt photo")).toBeOnTheScreen();
});

it.each(["timeout", "unreachable"] as const)("retries the same photo after %s", async (kind) => {
  await scanReceipt(
    jest.fn().mockRejectedValueOnce(new BackendError(kind)).mockResolvedValue(FIELDS),
  );

  await pressButton("Retry");

  expect(await screen.findByDisplayValue("23.45")).toBeOnTheScreen();
});

it("keeps the photo for a typed entry when the connection drops", async () => {
  const { network } = await takePhoto();
  act(() => network.setOnline(false));
  await pressButton("Read receipt");
  await screen.findByText("Needs connection");

  await pressButton("Type it in instead");

  expect(await screen.findByLabelText("View receipt photo")).toBeOnTheScreen();
});

it("keeps the form open when the photo cannot be stored", async () => {
  const { mediaStore } = await scanReceipt();
  jest.spyOn(mediaStore, "put").mockRejectedValue(new Error("ENOSPC"));

  await pressButton("Save");

  expect(await screen.findByText(/photo couldn't be stored/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("23.45");
});

it("deletes the temporary photos of a discarded scan", async () => {
  const { photos } = await scanReceipt();
  const deletePhoto = jest.spyOn(photos, "deletePhoto");
  await screen.findByText("Review receipt");

  await pressButton("Back");
  await pressButton("Discard");

  expect(deletePhoto.mock.calls.map(([{ uri }]) => uri)).toEqual([
    "file:///cache/camera.jpg",
    "file:///cache/cropped.jpg",
  ]);
});

it.each(["denied", "unavailable"] as const)(
  "offers the gallery when the camera is %s",
  async (status) => {
    await renderApp("/transaction/scan", { services: { photos: createFakePhotoService(status) } });

    await pressButton("Choose from gallery");

    expect(await screen.findByText("Crop")).toBeOnTheScreen();
  },
);

it("turns on the camera's torch", async () => {
  const photos = createFakePhotoService();
  const renderPreview = jest.spyOn(photos, "CameraPreview");
  await renderApp("/transaction/scan", { services: { photos } });

  await pressControl("switch", "Torch");

  expect(renderPreview.mock.lastCall?.[0].isTorchOn).toBe(true);
});

it("goes back from the crop step to the camera", async () => {
  await takePhoto();
  await screen.findByText("Crop");

  await pressButton("Back");

  expect(await screen.findByLabelText("Take photo")).toBeOnTheScreen();
});

describe("the photo viewer", () => {
  beforeEach(async () => {
    await scanReceipt();
    await pressButton("View receipt photo");
  });

  it("goes back to the filled form", async () => {
    await pressButton("Back");

    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("23.45");
  });

  it("removes the photo from the form", async () => {
    await pressButton("Remove photo");

    expect(screen.getByText("Review receipt")).toBeOnTheScreen();
    expect(screen.queryByLabelText("View receipt photo")).toBeNull();
  });
});
