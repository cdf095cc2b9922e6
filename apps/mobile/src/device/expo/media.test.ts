import { launchImageLibraryAsync } from "expo-image-picker";

import { media } from "./media";

const mockImage = { width: 0, height: 0, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = {
  resize: jest.fn().mockReturnThis(),
  renderAsync: () => Promise.resolve(mockImage),
  release: jest.fn(),
};

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: "jpeg" },
}));

function selectPhoto(size: { width: number; height: number }) {
  Object.assign(mockImage, size);
  mockImage.saveAsync.mockResolvedValue({ uri: "file:///resized.jpg" });
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: "file:///original.heic", ...size }] });
}

test.each([
  [
    { width: 4032, height: 3024 },
    { width: 2048, height: 1536 },
  ],
  [
    { width: 3024, height: 4032 },
    { width: 1536, height: 2048 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])("resizes %j to %j", async (size, expectedSize) => {
  selectPhoto(size);

  await media.pickPhoto();

  expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
});

test("returns the JPEG copy instead of the original", async () => {
  selectPhoto({ width: 800, height: 600 });

  expect(await media.pickPhoto()).toMatchObject({
    uri: "file:///resized.jpg",
    mimeType: "image/jpeg",
  });
});

test("returns null when the picker is cancelled", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await media.pickPhoto()).toBeNull();
});
