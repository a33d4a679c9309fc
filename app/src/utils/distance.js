/** "350 m", "2.4 km" or "325 km": no finer than a phone knows where it is. */
export function distanceText(metres) {
  const rounded = metres < 10 ? Math.round(metres) : Math.round(metres / 10) * 10;
  if (rounded < 1000) return `${rounded} m`;
  const kilometres = Number((metres / 1000).toFixed(metres < 10_000 ? 1 : 0));
  return `${kilometres.toLocaleString('en-US')} km`;
}
