import { parseJsonResume } from './jsonResume';

const WORK_ENTRY = { name: 'Kestrel Pay', position: 'Developer', startDate: '2022-05' };

function parseResume(resume: object) {
  return parseJsonResume(JSON.stringify(resume));
}

function parseWorkEntry(changes: object) {
  return parseResume({ work: [{ ...WORK_ENTRY, ...changes }] });
}

describe('basics', () => {
  it("reads a national phone number with the resume's country", () => {
    const basics = { name: 'Zoë', phone: '020 7946 0958', location: { countryCode: 'GB' } };

    expect(parseResume({ basics }).phone).toBe('+442079460958');
  });

  it('skips a national phone number without a country', () => {
    expect(parseResume({ basics: { name: 'Zoë', phone: '020 7946 0958' } }).notices).toEqual([
      { outcome: 'skipped', subject: 'Phone', reason: `"020 7946 0958" isn't a valid number with a country code.` },
    ]);
  });
});

describe('work', () => {
  it.each([undefined, '', null, 'Present'])('reads the end date %j as a current role', (endDate) => {
    expect(parseWorkEntry({ endDate }).experience).toMatchObject([{ endDate: null, current: true }]);
  });

  it('does not read an end date that is an object as a current role', () => {
    expect(parseWorkEntry({ endDate: { from: 'spring' } }).notices).toMatchObject([{ outcome: 'skipped' }]);
  });

  it('reads the company key of older files', () => {
    expect(parseWorkEntry({ name: undefined, company: 'Tidewater' }).experience).toMatchObject([
      { company: 'Tidewater' },
    ]);
  });

  it('appends highlights to the summary', () => {
    expect(parseWorkEntry({ summary: 'Payments.', highlights: ['Fast', 'Safe'] }).experience).toMatchObject([
      { description: 'Payments.\n• Fast\n• Safe' },
    ]);
  });

  it('spans whole years when the dates have no months', () => {
    expect(parseWorkEntry({ startDate: '2019', endDate: 2019 }).experience).toMatchObject([
      { startDate: '2019-01-01', endDate: '2019-12-01' },
    ]);
  });

  it('shortens a long description and says so', () => {
    const { experience, notices } = parseWorkEntry({ summary: 'x'.repeat(2500) });

    expect(experience[0]?.description).toHaveLength(2000);
    expect(notices).toMatchObject([{ outcome: 'shortened', reason: 'The description was cut to 2000 characters.' }]);
  });

  it.each([
    [{ ...WORK_ENTRY, position: '' }, 'It has no job title.'],
    [{ ...WORK_ENTRY, endDate: '2021-01' }, 'It ends before it starts.'],
    [null, 'It has no start date.'],
  ])('skips the entry %j and keeps the other', (entry, reason) => {
    expect(parseResume({ work: [entry, WORK_ENTRY] })).toMatchObject({
      experience: [{ role: 'Developer' }],
      notices: [{ outcome: 'skipped', reason }],
    });
  });
});

describe('education', () => {
  it('uses a graduation year as the start year when there is no other', () => {
    const education = [{ institution: 'Leeds', studyType: 'BSc', area: 'Physics', endDate: '2019-06' }];

    expect(parseResume({ education }).education).toEqual([
      { institution: 'Leeds', qualification: 'BSc, Physics', startYear: 2019, endYear: 2019 },
    ]);
  });
});

describe('skills', () => {
  it("reads a category's keywords with the category's level", () => {
    expect(parseResume({ skills: [{ name: 'Web', level: 'Master', keywords: ['HTML', 'CSS'] }] }).skills).toEqual([
      { name: 'HTML', kind: null, level: 'expert', years: null },
      { name: 'CSS', kind: null, level: 'expert', years: null },
    ]);
  });

  it('reads skills that have no keywords', () => {
    expect(parseResume({ skills: [{ name: 'Go' }, 'SQL'] }).skills).toMatchObject([{ name: 'Go' }, { name: 'SQL' }]);
  });

  it('keeps the first spelling of a repeated skill', () => {
    expect(parseResume({ skills: ['Java', ' java'] }).skills).toMatchObject([{ name: 'Java' }]);
  });
});

it('names a syntax error', () => {
  expect(() => parseJsonResume('{"basics": ')).toThrow("It isn't valid JSON.");
});

it.each(['{"dependencies": {}}', '[]', 'null'])('names the accepted files for %s', (text) => {
  expect(() => parseJsonResume(text)).toThrow('Choose a LinkedIn data export');
});
