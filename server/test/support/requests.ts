export function sendConcurrentRequests(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
}

export function getSortedStatuses(responses) {
  return responses.map((response) => response.status).sort();
}
