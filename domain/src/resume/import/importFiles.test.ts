import { strToU8, zipSync } from 'fflate';
import { parseImportFiles } from './importFiles';

const HEADER = 'Company Name,Title,Description,Location,Started On,Finished On';
const ROW = 'Müller AG,Analyst,"Reports\nand forecasts",Köln,Sep 2019,Feb 2023';
const POSITIONS = `${HEADER}\n${ROW}\n`;
const EXPECTED_ROLE = {
  company: 'Müller AG',
  role: 'Analyst',
  description: 'Reports\nand forecasts',
  startDate: '2019-09-01',
  endDate: '2023-02-01',
  current: false,
};

function buildFile(name: string, content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

function parseFile(name: string, content: string | Uint8Array) {
  return parseImportFiles([buildFile(name, content)]);
}

describe('a CSV file', () => {
  it.each([
    ['the original layout', POSITIONS],
    ['a byte-order mark', `\ufeff${POSITIONS}`],
    ['CRLF line endings', POSITIONS.replaceAll('\n', '\r\n')],
    ['semicolons', POSITIONS.replaceAll(',', ';')],
    ['tabs', POSITIONS.replaceAll(',', '\t')],
    ['an upper-case header', `${HEADER.toUpperCase()}\n${ROW}`],
    ['notes above the header', `Notes:\n"Exported today, in full."\n\n${POSITIONS}`],
    ['a no-break space', POSITIONS.replace('Müller AG', 'Müller\u00a0AG')],
    ['a ruled line', `${HEADER}\n-----\n${ROW}`],
    ['empty rows', `${HEADER}\n,,,,,\n${ROW}\n\n`],
  ])('is read with %s', async (_description, content) => {
    expect(await parseFile('export (1).csv', content)).toMatchObject({ experience: [EXPECTED_ROLE], notices: [] });
  });

  it('lists a bad row with its number and imports the rest', async () => {
    const content = `${HEADER}\nAcme, Inc.,Buyer,,Bonn,Jan 2015,Jan 2016\n${ROW}`;

    expect(await parseFile('Positions.csv', content)).toMatchObject({
      experience: [EXPECTED_ROLE],
      notices: [{ subject: 'Positions.csv, row 2', reason: 'It has more values than the header has columns.' }],
    });
  });

  it('takes the city from the first part of the location', async () => {
    const content = 'First Name,Last Name,Headline,Geo Location\nJosé,Muñoz,Analyst,"München, Bavaria, Germany"';

    expect(await parseFile('Profile.csv', content)).toMatchObject({ fullName: 'José Muñoz', city: 'München' });
  });

  it('keeps a comma inside a skill', async () => {
    expect((await parseFile('Skills.csv', 'Name\nHealth, Safety')).skills).toMatchObject([{ name: 'Health, Safety' }]);
  });

  it.each([
    ['Languages.csv', 'Name,Proficiency\nGerman,Native'],
    ['Connections.csv', 'First Name,Last Name,Company,Position\nJonas,Weber,Acme,Buyer'],
  ])('does not mistake %s for profile data', async (name, content) => {
    await expect(parseFile(name, content)).rejects.toThrow("It isn't LinkedIn's Profile, Positions");
  });

  it('names the columns that it needs', async () => {
    await expect(parseFile('Positions.csv', 'Company Name,Title\nAcme,Buyer')).rejects.toThrow(
      'Positions.csv: It needs a header row with these columns: Company Name, Title, Started On, Finished On.',
    );
  });

  it('names a wrong encoding', async () => {
    await expect(parseFile('Positions.csv', Buffer.from(POSITIONS, 'latin1'))).rejects.toThrow("isn't saved as UTF-8");
  });
});

describe('a ZIP archive', () => {
  const sixMegabytes = new Uint8Array(6 * 1024 * 1024);

  it('is read from a directory and without Education.csv', async () => {
    const archive = zipSync({ Export: { 'Positions.csv': strToU8(POSITIONS) }, '__MACOSX/._Skills.csv': strToU8('x') });

    expect(await parseFile('export.zip', archive)).toMatchObject({ experience: [EXPECTED_ROLE], notices: [] });
  });

  it('may hold large files that are not needed', async () => {
    const archive = zipSync({ 'messages.csv': sixMegabytes, 'Positions.csv': strToU8(POSITIONS) }, { level: 0 });

    expect((await parseFile('export.zip', archive)).experience).toEqual([EXPECTED_ROLE]);
  });

  it('is refused when its profile files are over the limit', async () => {
    await expect(parseFile('export.zip', zipSync({ 'Skills.csv': sixMegabytes }, { level: 0 }))).rejects.toThrow(
      'export.zip: Its profile files are over the limit of 5 MB.',
    );
  });

  it('is refused unread when it is over the limit', async () => {
    const readBytes = () => Promise.reject(new Error('the file was read'));

    await expect(parseImportFiles([{ name: 'export.zip', sizeBytes: 2e8, readBytes }])).rejects.toThrow(
      'export.zip: It is over the limit of 100 MB.',
    );
  });

  it('is reported as damaged when it is cut short', async () => {
    const archive = zipSync({ 'Positions.csv': strToU8(POSITIONS) }).slice(0, 60);

    await expect(parseFile('export.zip', archive)).rejects.toThrow('It is damaged');
  });
});

it('imports the readable files and lists the others', async () => {
  const files = [buildFile('cv.pdf', '%PDF-1.7'), buildFile('Positions.csv', POSITIONS)];

  expect(await parseImportFiles(files)).toMatchObject({
    experience: [EXPECTED_ROLE],
    notices: [{ outcome: 'skipped', subject: 'cv.pdf' }],
  });
});
