import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";
import { timePicker } from "../../services/timePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { Picker } = timePicker;
const nativePicker = Platform.select({ android: DateTimePickerAndroid.open, ios: DateTimePicker });

function createPicker(handlers) {
  const defaultHandlers = { onChange: jest.fn(), onDismiss: jest.fn() };
  return (
    <Picker time="19:30" uses24HourClock colorScheme="dark" {...defaultHandlers} {...handlers} />
  );
}

const getNativeProps = () => nativePicker.mock.calls[0][0];

beforeEach(() => jest.clearAllMocks());

test("Picker shows the time in UTC", () => {
  render(createPicker());

  expect(getNativeProps()).toMatchObject({
    mode: "time",
    timeZoneName: "UTC",
    value: new Date("2000-01-01T19:30:00Z"),
    ...Platform.select({
      android: { is24Hour: true },
      ios: { display: "spinner", themeVariant: "dark" },
    }),
  });
});

test("Picker reports the selection as HH:mm", () => {
  const onChange = jest.fn();
  render(createPicker({ onChange }));

  getNativeProps().onValueChange({}, new Date("2000-01-01T07:05:00Z"));

  expect(onChange).toHaveBeenCalledWith("07:05");
});

if (Platform.OS === "android") {
  test("a render with new handlers does not reset the dialog", () => {
    const { rerender } = render(createPicker());

    rerender(createPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test("cancelling the dialog calls onDismiss", () => {
    const onDismiss = jest.fn();
    render(createPicker({ onDismiss }));

    getNativeProps().onDismiss();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test("unmounting closes the dialog", () => {
    render(createPicker()).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("time");
  });
}
