import { act, fireEvent, screen } from "@testing-library/react-native";
import { selectCoinBalance } from "../../store/coinLedger";
import { deleteRecord, selectRecords } from "../../store/records";
import { createHabitFixture, createHabitLogFixture } from "../support/fixtures";
import { advanceClock, enterText, press, renderApp } from "../support/renderApp";

/** Opens Rewards with a balance of 100 and one reward of `cost`. */
function renderRewards({ cost = 40, settings } = {}) {
  return renderApp({
    path: "/rewards",
    settings,
    collections: {
      habits: [createHabitFixture()],
      habitLogs: [createHabitLogFixture({ id: "log", coinValue: 100 })],
      rewards: [{ id: "book", name: "A book", cost }],
    },
  });
}

async function redeemBook() {
  await press("Redeem A book");
  await press("Redeem");
}

function deleteEarningLog(store) {
  return act(() => deleteRecord(store, "habitLogs", "log"));
}

test("Redeem subtracts the cost from the balance", async () => {
  await renderRewards();

  await redeemBook();

  expect(screen.getByText("60")).toBeOnTheScreen();
});

test("a reward that costs the whole balance can be redeemed", async () => {
  const { store } = await renderRewards({ cost: 100 });

  await redeemBook();

  expect(selectCoinBalance(store.getState())).toBe(0);
});

test("Redeem is disabled one coin short, and the card says by how much", async () => {
  await renderRewards({ cost: 101 });

  expect(screen.getByRole("button", { name: "Redeem A book" })).toBeDisabled();
  expect(screen.getByText("1 more coin to go")).toBeOnTheScreen();
});

test("a double tap on the confirmation redeems once", async () => {
  const { store } = await renderRewards();
  await press("Redeem A book");
  const confirmButton = screen.getAllByRole("button", { name: "Redeem" }).at(-1);

  await act(async () => {
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
  });
  await advanceClock();

  expect(selectCoinBalance(store.getState())).toBe(60);
});

test("a redemption is refused when the balance falls before it is confirmed", async () => {
  const { store } = await renderRewards();
  await press("Redeem A book");

  await deleteEarningLog(store);
  await press("Redeem");

  expect(selectCoinBalance(store.getState())).toBe(0);
});

test("Undo returns the coins of a redemption", async () => {
  const { store } = await renderRewards();
  await redeemBook();

  await press("Undo");

  expect(selectCoinBalance(store.getState())).toBe(100);
});

test("a redemption keeps its name after its reward is deleted", async () => {
  await renderRewards();
  await redeemBook();

  await press("Edit A book");
  await press("Delete reward");
  await press("Delete");

  expect(screen.getByText("Something to look forward to")).toBeOnTheScreen();
  expect(screen.getByText("A book")).toBeOnTheScreen();
});

test("a negative balance is explained", async () => {
  const { store } = await renderRewards();
  await redeemBook();

  await deleteEarningLog(store);

  expect(screen.getByText(/^This is below zero because/)).toBeOnTheScreen();
});

test("the Spent filter lists redemptions only", async () => {
  await renderRewards();
  await redeemBook();
  await press("Full history");

  await press("Spent", "radio");

  expect(screen.getByText("−40")).toBeOnTheScreen();
  expect(screen.queryByText("+100")).toBeNull();
});

test("a suggestion fills the form of a new reward", async () => {
  const { store } = await renderApp({ path: "/rewards" });

  await press("Add your first reward");
  await press("Flowers");
  await press("Save");

  expect(selectRecords(store.getState(), "rewards")).toMatchObject([
    { name: "Flowers", cost: 100 },
  ]);
});

test("editing a reward changes its cost", async () => {
  await renderRewards();

  await press("Edit A book");
  await enterText("Cost in coins", "250");
  await press("Save");

  expect(screen.getByText("150 more coins to go")).toBeOnTheScreen();
});

test.each([
  ["2.5", "Enter a whole number, such as 50."],
  ["0", "Use 1 or more."],
  ["100001", "Use 100,000 or less."],
])("a cost of %s shows a field error", async (cost, expectedMessage) => {
  await renderRewards();

  await press("Edit A book");
  await enterText("Cost in coins", cost);
  await press("Save");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("with areScoresHidden, the route does not mention coins", async () => {
  await renderRewards({ settings: { areScoresHidden: true } });

  expect(screen.getByText("Rewards are hidden")).toBeOnTheScreen();
  expect(screen.queryByText(/coin/i)).toBeNull();
});
