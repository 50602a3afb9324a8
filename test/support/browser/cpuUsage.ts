import { setTimeout } from "node:timers/promises";

/** Returns the seconds that pass during `action`, and those spent in script, tasks and processes. */
export async function measureCpuSeconds(page, action) {
  const pageSession = await page.context().newCDPSession(page);
  const browserSession = await page.context().browser().newBrowserCDPSession();
  await pageSession.send("Performance.enable", { timeDomain: "threadTicks" });

  async function readCounters() {
    const { metrics } = await pageSession.send("Performance.getMetrics");
    const { processInfo } = await browserSession.send("SystemInfo.getProcessInfo");
    const getMetric = (name) => metrics.find((metric) => metric.name === name).value;
    return {
      elapsed: performance.now() / 1000,
      script: getMetric("ScriptDuration"),
      mainThread: getMetric("TaskDuration"),
      browser: processInfo.reduce((total, { cpuTime }) => total + cpuTime, 0),
    };
  }

  const before = await readCounters();
  await action();
  const after = await readCounters();
  await Promise.all([pageSession.detach(), browserSession.detach()]);
  return Object.fromEntries(Object.keys(after).map((name) => [name, after[name] - before[name]]));
}

export async function measureIdleCpu(page, name: string, durationMs: number) {
  const { elapsed, mainThread, browser } = await measureCpuSeconds(page, () =>
    setTimeout(durationMs),
  );
  return [
    { name: `${name}, main thread`, measured: (100 * mainThread) / elapsed, unit: "%", atMost: 2 },
    {
      name: `${name}, browser`,
      measured: (100 * browser) / elapsed,
      unit: "% of a core",
      atMost: 30,
    },
  ];
}
