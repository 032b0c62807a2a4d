import { screen } from "@testing-library/react-native";
import { enterText, pickTime, press, renderApp } from "../support/renderApp";

test("check 6: 23:00 to 07:00 with latency 30 and WASO 30 has an efficiency of 87.5%", async () => {
  await renderApp({ path: "/track" });
  await press("Add last night");

  await pickTime(/^Lights out/, "23:00");
  await pickTime(/^Out of bed/, "07:00");
  await enterText("Minutes to fall asleep", "30");
  await enterText("Minutes awake after that", "30");
  await press("Save");

  expect(screen.getByRole("button", { name: "Last night, 7 h asleep, 87.5%" })).toBeOnTheScreen();
});

test("check 7: of meals at 08:00 and 13:00, only the second is flagged with a gap", async () => {
  await renderApp({ path: "/track?diary=meals", now: "2027-01-11T14:00:00.000Z" });

  await press("Add a meal or snack");
  await pickTime(/^Time/, "08:00");
  await press("Save");
  await press("Add entry");
  await pickTime(/^Time/, "13:00");
  await press("Save");

  expect(screen.getByRole("button", { name: /gap of 4 hours/ })).toHaveTextContent(/^13:00 · Meal/);
});
