import { redactMessage } from './redactMessage';

it.each([
  ['a name', 'Maya Example'],
  ['a lower-case name', 'maya example'],
  ['a non-Latin name', '李明 अनु शर्मा'],
  ['an e-mail address', 'maya.example@example.com'],
  ['an E.164 phone number', '+442079460958'],
  ['a formatted phone number', '(020) 7946-0958'],
  ['a salary', '€85,000'],
  ['an abbreviated salary', '85k'],
  ['serialised fields', '{"fullName":"Maya Example","expectedSalary":85000}'],
  ['an ID token', 'Bearer eyJhbGciOiJSUzI1NiJ9.eyJzdWIiOiJtYXlhIn0.c2lnbmF0dXJl'],
  ['a signed URL', 'https://media.example.com/videos/clip.mp4?X-Amz-Signature=abcdef'],
  ['a file name', 'file:///cache/maya-example-resume.pdf'],
])('redacts %s', (_description, personalText) => {
  expect(redactMessage(`Upload failed for ${personalText}`)).toBe('Upload failed for [redacted]');
});

it.each([
  "Cannot read property 'startAt' of undefined",
  'Firebase: Error (auth/network-request-failed).',
  'Missing or insufficient permissions.',
  'document jobs/job-17 has invalid fields: salaryMin, postedAt',
  'callable acceptSlot failed with reason permission-denied',
])('keeps the technical message "%s"', (message) => {
  expect(redactMessage(message)).toBe(message);
});
