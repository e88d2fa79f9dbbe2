import createAppConfig from "../../app.config";

const PRODUCTION_ENVIRONMENT = {
  APP_VARIANT: "production",
  EXPO_PUBLIC_API_URL: "https://api.example.com",
  GOOGLE_MAPS_IOS_API_KEY: "ios-key",
  GOOGLE_MAPS_ANDROID_API_KEY: "android-key",
};

function createConfig(environment) {
  const replacement = jest.replaceProperty(process, "env", environment);
  try {
    return createAppConfig();
  } finally {
    replacement.restore();
  }
}

test("defaults to the development variant", () => {
  expect(createConfig({})).toMatchObject({
    name: "Lake Day Dev",
    scheme: "lakeday-dev",
    ios: { bundleIdentifier: "app.lakeday.dev" },
    android: { package: "app.lakeday.dev" },
  });
});

test("gives the production variant the store’s name and identifiers", () => {
  expect(createConfig(PRODUCTION_ENVIRONMENT)).toMatchObject({
    name: "Lake Day",
    scheme: "lakeday",
    ios: { bundleIdentifier: "app.lakeday" },
    android: { package: "app.lakeday" },
  });
});

test("rejects an unknown variant", () => {
  expect(() => createConfig({ APP_VARIANT: "prod" })).toThrow(
    'APP_VARIANT must be "development" or "production"',
  );
});

test.each([
  undefined,
  "",
  "api.example.com",
  "http://api.example.com",
  "http://localhost:3000",
  "https://localhost:3000",
  "https://127.0.0.1",
  "https://192.168.1.20:3000",
  "https://laptop.local",
])("rejects the production API URL %j", (url) => {
  expect(() => createConfig({ ...PRODUCTION_ENVIRONMENT, EXPO_PUBLIC_API_URL: url })).toThrow(
    "EXPO_PUBLIC_API_URL must be an https:// URL with a public domain name",
  );
});

test("accepts a production API URL with a port and a path", () => {
  const environment = {
    ...PRODUCTION_ENVIRONMENT,
    EXPO_PUBLIC_API_URL: "https://Example.com:8443/api/",
  };

  expect(createConfig(environment).name).toBe("Lake Day");
});

test.each(["GOOGLE_MAPS_IOS_API_KEY", "GOOGLE_MAPS_ANDROID_API_KEY"])(
  "rejects a blank %s in production",
  (name) => {
    expect(() => createConfig({ ...PRODUCTION_ENVIRONMENT, [name]: " " })).toThrow(
      `${name} must be a Google Maps API key`,
    );
  },
);

test("passes the Firebase file to the Android project", () => {
  const config = createConfig({ GOOGLE_SERVICES_FILE: "../keys/google-services.json" });

  expect(config.android.googleServicesFile).toBe("../keys/google-services.json");
});
