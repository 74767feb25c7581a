// Shapes as path data. Those of one colour join into one <Path>, which is one native view.

export const ellipse = (x: number, y: number, radiusX: number, radiusY: number) => {
  const halfTurn = `a${radiusX} ${radiusY} 0 1 1`;
  return `M${x - radiusX} ${y}${halfTurn} ${2 * radiusX} 0${halfTurn} ${-2 * radiusX} 0Z`;
};

export const circle = (x: number, y: number, radius: number) => ellipse(x, y, radius, radius);

export const diamond = (x: number, y: number, radius: number) =>
  `M${x} ${y - radius} ${x + radius} ${y} ${x} ${y + radius} ${x - radius} ${y}Z`;

/** A pointed door or window, placed by the middle of its sill. */
export const arch = (x: number, sill: number, width: number, height: number) => {
  const [start, end] = [x - width / 2, x + width / 2];
  const tip = sill - height;
  const bend = tip + width / 4;
  const shoulder = tip + width * 0.6;
  return `M${start} ${sill}V${shoulder}Q${start} ${bend} ${x} ${tip}Q${end} ${bend} ${end} ${shoulder}V${sill}Z`;
};
