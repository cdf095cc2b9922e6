export default {
  input: "../../server/openapi.json",
  output: "src/api/generated",
  plugins: [
    { name: "@hey-api/client-fetch", throwOnError: true },
    "@hey-api/typescript",
    { name: "zod", dates: { offset: true }, requests: false },
    { name: "@hey-api/sdk", validator: { response: "zod" } },
    { name: "@tanstack/react-query", queryKeys: { tags: true } },
  ],
};
