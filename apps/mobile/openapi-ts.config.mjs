export default {
  input: "../../server/openapi.json",
  // Recreating the directory would hide its files from a running Metro.
  output: { path: "src/api/generated", clean: false },
  plugins: [
    { name: "@hey-api/client-fetch", throwOnError: true },
    "@hey-api/typescript",
    { name: "zod", dates: { offset: true }, requests: false },
    { name: "@hey-api/sdk", validator: { response: "zod" } },
    { name: "@tanstack/react-query", queryKeys: { tags: true } },
  ],
};
