import { setTimeout } from "node:timers/promises";
import { lerp } from "@/utils/math";
import { summarizeSamples } from "../benchmark";

const FRAME_BUDGET_MS = 20;
/** A touch screen reports at about 120 Hz. */
const POINTER_INTERVAL_MS = 8;

/** Returns the interval before each animation frame that occurs during `action`. */
export async function recordFrameIntervalsMs(page, action) {
  await page.evaluate(() => {
    window.frameTimesMs = [];
    window.frameRequestId = requestAnimationFrame(function recordFrame(timeMs) {
      window.frameTimesMs.push(timeMs);
      window.frameRequestId = requestAnimationFrame(recordFrame);
    });
  });
  await action();
  const timesMs = await page.evaluate("cancelAnimationFrame(frameRequestId), frameTimesMs");
  return timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
}

export function summarizeFrames(name, intervalsMs) {
  const inBudgetCount = intervalsMs.filter((intervalMs) => intervalMs <= FRAME_BUDGET_MS).length;
  const measured = (100 * inBudgetCount) / intervalsMs.length;
  return [
    { name: `${name}, frames`, measured: intervalsMs.length, unit: "" },
    { name: `${name}, within ${FRAME_BUDGET_MS} ms`, measured, unit: "%", atLeast: 95 },
    { name: `${name}, longest frame`, measured: summarizeSamples(intervalsMs).max, unit: "ms" },
  ];
}

/** Drags across `box` in real time: the next move does not wait for the page. */
export async function dragPointer(session, box, { startFraction, endFraction, durationMs }) {
  const dispatchEvent = (type, progress) =>
    session.send("Input.dispatchMouseEvent", {
      type,
      button: "left",
      x: box.x + box.width * lerp(startFraction, endFraction, progress),
      y: box.y + box.height / 2,
    });
  const events = [dispatchEvent("mousePressed", 0)];
  const startMs = performance.now();
  for (let progress = 0; progress < 1;) {
    await setTimeout(POINTER_INTERVAL_MS);
    progress = Math.min(1, (performance.now() - startMs) / durationMs);
    events.push(dispatchEvent("mouseMoved", progress));
  }
  await Promise.all([...events, dispatchEvent("mouseReleased", 1)]);
}
