import { File, Paths } from "expo-file-system";

import { payloads } from "./payloads";

async function savePayload(key: string, name = "term dates.pdf") {
  const source = new File(Paths.cache, `${key}.pdf`);
  source.write("%PDF-1.7");
  await payloads.saveFile(key, { uri: source.uri, name, mimeType: "application/pdf" });
  return source;
}

test("keeps the content after the system deletes the source file", async () => {
  const source = await savePayload("capture-1");

  source.delete();

  const part = await payloads.getFormPart("capture-1");
  expect(await part?.text()).toBe("%PDF-1.7");
});

test("keeps a file whose name holds a path inside its own directory", async () => {
  await savePayload("capture-2", "../1/2 term #3.pdf");

  expect(await payloads.getUri("capture-2")).toMatch(/\/capture-queue\/capture-2\/[^/#]+\.pdf$/);
});

test("has no part for a deleted file", async () => {
  await savePayload("capture-3");

  await payloads.deleteFile("capture-3");

  expect(await payloads.getFormPart("capture-3")).toBeNull();
});
