import { Dial } from "./dial";

/** The app's mark. */
export function BrandDial({ size }: { size: number }) {
  return (
    <Dial
      size={size}
      color="accent-text"
      text="D"
      tickCount={17}
      tickIndex={11}
      fromTickIndex={0}
    />
  );
}
