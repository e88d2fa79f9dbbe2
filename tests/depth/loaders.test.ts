let evaluatedAssets;

function importLoaders() {
  jest.resetModules();
  evaluatedAssets = [];
  for (const name of ["grid", "contours"]) {
    jest.doMock(`@/assets/lake/${name}.json`, () => {
      evaluatedAssets.push(name);
      return jest.requireActual(`@/assets/lake/${name}.json`);
    });
  }
  return jest.requireActual("@/depth/loaders");
}

test("importing the loaders evaluates no asset", () => {
  importLoaders();

  expect(evaluatedAssets).toEqual([]);
});

test("loading the grid does not evaluate the contours", () => {
  importLoaders().loadDepthGrid();

  expect(evaluatedAssets).toEqual(["grid"]);
});

test.each(["loadDepthGrid", "loadContourLayer"])("%s decodes only once", (functionName) => {
  const loadAsset = importLoaders()[functionName];

  expect(loadAsset() === loadAsset()).toBe(true);
});
