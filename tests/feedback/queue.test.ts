import { configureApiClient } from "@/api/client";
import { validateDraft } from "@/feedback/draft";
import { deliverQueuedFeedback, enqueueFeedback, feedbackStore } from "@/feedback/queue";
import { startApiStub } from "../../dev/apiStub";
import { buildProblemResponse } from "../support/problem";

const buildDraft = (message, contact = "") => ({ type: "bug", message, contact });
const listStatuses = async () => (await feedbackStore.load()).map(({ status }) => status);

let api;

beforeEach(async () => {
  api = await startApiStub();
  api.setResponse("POST /feedback", { status: 204 });
  configureApiClient(api.url);
});

afterEach(() => api.stop());

test.each([
  ["4 characters between spaces", "  abcd \n", "Write at least 5 characters."],
  ["4 emoji", "🐟".repeat(4), "Write at least 5 characters."],
  ["5 characters", "abcde", undefined],
  ["2,000 emoji", "🐟".repeat(2000), undefined],
  ["2,001 characters", "a".repeat(2001), "Shorten this to 2,000 characters."],
])("validates a message of %s", (_name, message, expected) => {
  expect(validateDraft(buildDraft(message)).message).toBe(expected);
});

test("rejects a contact of 255 characters", () => {
  expect(validateDraft(buildDraft("Hello", "a".repeat(255))).contact).toBe(
    "Shorten this to 254 characters.",
  );
});

test.each([
  ["sent", "a 204", { status: 204 }],
  ["queued", "a 429", buildProblemResponse(429)],
  ["queued", "a 503", buildProblemResponse(503)],
  ["queued", "a 404", buildProblemResponse(404)],
  ["queued", "a captive portal's 200", { body: "<html>Sign in to Wi-Fi</html>" }],
  ["queued", "a proxy's 400", { status: 400, body: "<html>Bad Request</html>" }],
  ["rejected", "the server's 400", buildProblemResponse(400)],
  ["rejected", "the server's 413", buildProblemResponse(413)],
])("leaves an item %s after %s", async (expected, _name, response) => {
  api.setResponse("POST /feedback", response);
  await enqueueFeedback(buildDraft("The map is blank"));
  await deliverQueuedFeedback();

  expect(await listStatuses()).toEqual([expected]);
});

test.each([
  [400, "rejected"],
  [500, "queued"],
])("sends the next item after a %d", async (status, firstItemStatus) => {
  api.setResponse("POST /feedback", ({ body }) =>
    body.message === "First" ? buildProblemResponse(status) : { status: 204 },
  );
  await enqueueFeedback(buildDraft("First"));
  await enqueueFeedback(buildDraft("Second"));
  await deliverQueuedFeedback();

  expect(await listStatuses()).toEqual(["sent", firstItemStatus]);
});

test("repeats an item's ID in a retry", async () => {
  api.setResponse("POST /feedback", { status: 504 });
  const id = await enqueueFeedback(buildDraft("The map is blank"));
  await deliverQueuedFeedback();
  await deliverQueuedFeedback();

  expect(api.getRequests("POST /feedback").map(({ body }) => body.id)).toEqual([id, id]);
});

test("keeps the 20 newest sent items and every unsent one", async () => {
  api.setResponse("POST /feedback", ({ body }) =>
    body.message === "Item 0" ? { status: 500 } : { status: 204 },
  );
  for (let index = 0; index < 25; index++) await enqueueFeedback(buildDraft(`Item ${index}`));
  await deliverQueuedFeedback();

  expect(await listStatuses()).toEqual([...Array(20).fill("sent"), "queued"]);
});
