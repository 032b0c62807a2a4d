const CHANNEL_OFFSETS = [1, 3, 5];

/** Returns the opaque colour of `overlay` drawn on `base` at `opacity`. Colours are #RRGGBB. */
export function blendColors(base, overlay, opacity) {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const readChannel = (color) => parseInt(color.slice(offset, offset + 2), 16);
    const value = Math.round(readChannel(base) * (1 - opacity) + readChannel(overlay) * opacity);
    return value.toString(16).padStart(2, "0");
  });
  return `#${channels.join("")}`;
}
