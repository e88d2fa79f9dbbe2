import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { advanceTime, api, openApp, setOnline } from "../support/app";
import { buildProblemResponse } from "../support/problem";

const MESSAGE = "Great app!";

const openFeedback = () => openApp({ url: "/more/feedback" });

async function typeMessage(text) {
  await fireEvent.changeText(await screen.findByLabelText("Message"), text);
}

async function submitMessage(text) {
  await typeMessage(text);
  await fireEvent.press(screen.getByRole("button", { name: "Send" }));
}

async function queueOffline() {
  await setOnline(false);
  await submitMessage(MESSAGE);
  await screen.findByText("Queued");
  // Waits until the first attempt has failed.
  await expect(screen.findByText("Sent")).rejects.toThrow();
}

beforeEach(async () => {
  api.setResponse("POST /feedback", { status: 204 });
  await openFeedback();
});

test("confirms feedback that was sent", async () => {
  await submitMessage(MESSAGE);

  expect(await screen.findByText("Your feedback was sent.")).toBeOnTheScreen();
});

test("removes a NUL character from pasted text", async () => {
  await submitMessage("Great\0 app!");
  await screen.findByText("Sent");

  expect(api.getRequests("POST /feedback")[0].body.message).toBe("Great app!");
});

test("sends the trimmed fields without the anonymous ID", async () => {
  await fireEvent.press(screen.getByRole("radio", { name: "Bug" }));
  await fireEvent.changeText(screen.getByLabelText("Contact (optional)"), " pat@example.com ");
  await submitMessage("  The map is blank\n");
  await screen.findByText("Sent");
  const [{ headers, body }] = api.getRequests("POST /feedback");

  expect(headers.authorization).toBeUndefined();
  expect(body).toEqual({
    id: expect.any(String),
    type: "bug",
    message: "The map is blank",
    contact: "pat@example.com",
    appVersion: expect.any(String),
    sentAt: "2027-05-15T14:41:00.000Z",
  });
});

test("queues 10 characters offline and sends them on reconnect", async () => {
  await queueOffline();
  expect(screen.getByText("Saved on your phone")).toBeOnTheScreen();
  await setOnline(true);

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
  expect(api.getRequests("POST /feedback")).toHaveLength(1);
});

test("sends the queue from Today after an offline restart", async () => {
  await queueOffline();
  await openApp();
  await expect(screen.findByText("Sent")).rejects.toThrow();
  await setOnline(true);

  await waitFor(() =>
    expect(api.getRequests("POST /feedback")).toMatchObject([{ body: { message: MESSAGE } }]),
  );
});

test("retries a minute after a server error", async () => {
  api.setResponse("POST /feedback", buildProblemResponse(503));
  await submitMessage(MESSAGE);
  await screen.findByText("Saved on your phone");
  api.setResponse("POST /feedback", { status: 204 });
  await advanceTime(60_000);

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
});

test("shows why an item was rejected", async () => {
  api.setResponse("POST /feedback", buildProblemResponse(400, "message must not contain NUL"));
  await submitMessage(MESSAGE);

  expect(await screen.findByText(/message must not contain NUL/)).toBeOnTheScreen();
  expect(screen.getByText("Not sent")).toBeOnTheScreen();
});

test("returns a rejected message to the form without replacing newer text", async () => {
  api.setResponse("POST /feedback", buildProblemResponse(400));
  await submitMessage(MESSAGE);
  await fireEvent.press(await screen.findByRole("button", { name: "Write another" }));
  await typeMessage("Also");
  await fireEvent.press(await screen.findByRole("button", { name: "Edit and send again" }));

  expect(screen.getByLabelText("Message")).toHaveProp("value", "Also\n\nGreat app!");
});

test("shows an error beside a message that is too short, and queues nothing", async () => {
  await submitMessage(" Hi ");

  expect(screen.getByText("Write at least 5 characters.")).toBeOnTheScreen();
  expect(screen.queryByText("Your feedback")).not.toBeOnTheScreen();
});

test("counts an emoji as one character", async () => {
  await typeMessage("Nice 🐟 ");

  expect(screen.getByText("6 of 2,000")).toBeOnTheScreen();
});

test("keeps the text and says why when the phone cannot store it", async () => {
  await typeMessage(MESSAGE);
  await advanceTime(100);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("SQLITE_FULL"));
  await fireEvent.press(screen.getByRole("button", { name: "Send" }));

  expect(await screen.findByText(/Couldn’t save this on your phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue(MESSAGE);
});

test("keeps a draft after leaving the screen", async () => {
  await typeMessage("Half a thou");
  await act(() => router.back());
  await act(() => router.navigate("/more/feedback"));

  expect(await screen.findByDisplayValue("Half a thou")).toBeOnTheScreen();
});

test("keeps a draft across a restart", async () => {
  await typeMessage("Half a thou");
  await openFeedback();

  expect(await screen.findByDisplayValue("Half a thou")).toBeOnTheScreen();
});

test("clears the draft once it is submitted", async () => {
  await submitMessage(MESSAGE);
  await screen.findByText("Sent");
  await openFeedback();
  await screen.findByText("Sent");

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
});
