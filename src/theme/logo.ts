/** Geometry of the rahle mark, shared by the `Logo` component and the app icon generator. */
export const logoGeometry = {
  viewBoxSize: 80,
  pagesPath:
    'M1.5 7.5C18 8 30 16.5 38 30.5V42C29 32.5 18 25.5 5.3 22.6Z' +
    'M78.5 7.5C62 8 50 16.5 42 30.5V42C51 32.5 62 25.5 74.7 22.6Z',
  standPath: 'M9.2 33.5L65 69M70.8 33.5L15 69',
  standStrokeWidth: 7.2,
};
