import type { SharedContent } from "~/device/device-services";
import { createFakeDeviceServices } from "~/device/testing/fake-device-services";
import { saveSharedContent } from "./share-intake";
import { PHOTO } from "./testing/sync-factories";

function createFile(name: string, mimeType: string) {
  return { uri: `file:///${name}`, name, mimeType };
}

function shareContent(content: Partial<SharedContent>, services = createFakeDeviceServices()) {
  return saveSharedContent(services, { text: null, title: null, files: [], ...content });
}

test.each([
  [{ text: "Book fair Friday" }, "share_text"],
  [{ text: "Book fair Friday https://school.example/fair" }, "share_text"],
  [{ text: " https://school.example/dates\n" }, "share_url"],
  [{ files: [createFile("flyer.heic", "image/heic")] }, "share_image"],
  [{ files: [createFile("letter", "application/pdf")] }, "share_file"],
  [{ files: [createFile("Fixtures.ICS", "application/octet-stream")] }, "share_file"],
])("queues %j as %s", async (content, source) => {
  const { captures } = await shareContent(content);

  expect(captures).toMatchObject([{ source }]);
});

test("groups shared images into captures of at most ten", async () => {
  const { captures } = await shareContent({ files: Array.from({ length: 12 }, () => PHOTO) });

  expect(captures.map(({ files }) => files.length)).toEqual([10, 2]);
});

test("queues the resized copy of an image", async () => {
  const { captures } = await shareContent({ files: [createFile("flyer.heic", "image/heic")] });

  expect(captures).toMatchObject([{ files: [{ mimeType: "image/jpeg" }] }]);
});

test("queues the original of an image that the phone cannot decode", async () => {
  const services = createFakeDeviceServices();
  jest.mocked(services.media.resizeImage).mockRejectedValue(new Error("cannot decode"));

  const { captures } = await shareContent(
    { files: [createFile("a.avif", "image/avif")] },
    services,
  );

  expect(captures).toMatchObject([{ files: [{ mimeType: "image/avif" }] }]);
});

test("reports a video and queues the photo shared with it", async () => {
  const share = await shareContent({ files: [createFile("clip.mov", "video/quicktime"), PHOTO] });

  expect(share).toMatchObject({ captures: [{ source: "share_image" }], unsupportedCount: 1 });
});

test("reports a blank share as unsupported", async () => {
  expect(await shareContent({ text: " \n" })).toMatchObject({ captures: [], unsupportedCount: 1 });
});

test("reports a file that cannot be saved", async () => {
  const services = createFakeDeviceServices();
  services.payloads.saveFile = () => Promise.reject(new Error("no space left"));

  expect(await shareContent({ files: [PHOTO] }, services)).toMatchObject({
    captures: [],
    failedCount: 1,
  });
});
