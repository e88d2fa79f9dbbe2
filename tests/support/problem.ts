/** An API stub response with an RFC 9457 problem document, as the server sends it. */
export function buildProblemResponse(status, detail = "") {
  return { status, body: { type: "about:blank", title: "Error", status, detail } };
}
