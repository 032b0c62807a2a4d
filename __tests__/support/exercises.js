import { screen } from "@testing-library/react-native";
import { createNotificationsStandIn } from "../../dev/standIns/notifications";
import { press, renderApp } from "./renderApp";

/** Renders the app at `path` with notifications allowed, so no permission sheet opens. */
export function renderExercise(path, options) {
  const notifications = createNotificationsStandIn({ permission: "granted" });
  return renderApp({ path, services: { notifications }, ...options });
}

export async function startExercise(path, options) {
  const runtime = await renderExercise(path, options);
  await press("Start");
  return runtime;
}

/** Returns the timestamp of the scheduled end notification of the timer `kind`, or undefined. */
export function getEndNotificationTime({ services }, kind) {
  const notification = services.notifications.scheduledById.get(`timer:${kind}:end`);
  return notification && new Date(notification.trigger.epochMs).toISOString();
}

export function listSpokenTexts({ services }) {
  return services.speech.utterances.map((utterance) => utterance.text);
}

export async function pressRepeatedly(name, pressCount) {
  for (let pressIndex = 0; pressIndex < pressCount; pressIndex += 1) await press(name);
}

export function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}
