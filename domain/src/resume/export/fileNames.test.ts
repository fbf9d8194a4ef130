import { buildResumeFileName } from './fileNames';

it.each([
  ['李明', '李明 Resume.pdf'],
  ["Maya O'Neil", "Maya O'Neil Resume.pdf"],
  ['Dr. Ravi s/o Kumar', 'Dr Ravi s o Kumar Resume.pdf'],
  ['..', 'Resume.pdf'],
])('names the resume of %s', (fullName, expectedFileName) => {
  expect(buildResumeFileName(fullName)).toBe(expectedFileName);
});
