import { coalesceRuns } from "./coalesce-runs";

test("calls made during a run share one further run", async () => {
  const task = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve)));
  const runTask = coalesceRuns(task);
  void runTask();
  await Promise.resolve();

  await Promise.all([runTask(), runTask(), runTask()]);

  expect(task).toHaveBeenCalledTimes(2);
});

test("a failed run does not prevent the next one", async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error("offline")).mockResolvedValue(undefined);
  const runTask = coalesceRuns(task);

  await expect(runTask()).rejects.toThrow("offline");
  await expect(runTask()).resolves.toBeUndefined();
});
