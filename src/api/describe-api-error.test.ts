import { ApiError } from './api-error';
import { describeApiError } from './describe-api-error';

it.each([
  ['offline', 'No network'],
  ['insufficient_credits', 'No credits left'],
  ['database_unavailable', 'Rowbeam had a problem'],
  ['code_from_a_newer_server', 'Rowbeam had a problem'],
])('titles %s as "%s"', (code, expectedTitle) => {
  expect(describeApiError(new ApiError(code, '')).title).toBe(expectedTitle);
});

it.each([
  [42, 'Try again in 42 seconds.'],
  [61, 'Try again in 2 minutes.'],
  [7200, 'Try again in 2 hours.'],
  [null, 'Wait a moment, then try again.'],
])('words retryAfterSeconds=%s', (seconds, expectedMessage) => {
  const error = new ApiError('rate_limited', '', seconds);

  expect(describeApiError(error).message).toBe(expectedMessage);
});
