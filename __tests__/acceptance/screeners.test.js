import { screen } from "@testing-library/react-native";
import { press, renderApp } from "../support/renderApp";
import { selectAnswers } from "../support/screenerSteps";

test("check 5: a PHQ-9 of all 2s with item 9 = 1 shows 17, moderately severe and the crisis card", async () => {
  await renderApp({ path: "/tools" });
  await press(/^Screeners/);
  await press("Take the PHQ-9");

  await selectAnswers([2, 2, 2, 2, 2, 2, 2, 2, 1]);
  await press("See result");

  expect(screen.getByText("17")).toBeOnTheScreen();
  expect(screen.getByText("Moderately severe")).toBeOnTheScreen();
  expect(screen.getByText(/call your local emergency services now/)).toBeOnTheScreen();
});
