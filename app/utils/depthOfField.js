export function depthOfField({ focalLengthMm, fNumber, cocMm, distanceMm }) {
  const f = focalLengthMm;
  const s = distanceMm;
  if (!(f > 0 && fNumber > 0 && cocMm > 0 && s > f)) {
    throw new RangeError(
      "Inputs must be positive, with the distance beyond the focal length.",
    );
  }

  const H = f ** 2 / (fNumber * cocMm) + f;
  // Focused at infinity, the formula tends to H − f.
  const nearMm = s === Infinity ? H - f : (s * (H - f)) / (H + s - 2 * f);
  const farMm = s >= H ? Infinity : (s * (H - f)) / (H - s);
  return { nearMm, farMm, totalMm: farMm - nearMm, hyperfocalMm: H };
}
