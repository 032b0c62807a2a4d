export function PinGate({ children }) {
  return children;
}
