import { buildExperience, createCandidate, queryRecords, readRecord, updateRecord } from '@rolelight/dev/src/fixtures';
import type { ProfileOverrides } from '@rolelight/dev/src/fixtures';
import { draftSchema, profileSchema, salarySchema } from '@rolelight/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderApp } from '../support/renderApp';
import { setTimeZone } from '../support/setTimeZone';
import { fillFields, pressButton, pressControl } from '../support/userActions';

async function openApp(profile: ProfileOverrides | null, path?: string) {
  const candidate = await createCandidate({ profile });
  const readProfile = () => readRecord('profiles', candidate.uid, profileSchema);
  const waitForProfile = (fields: object) => waitFor(async () => expect(await readProfile()).toMatchObject(fields));
  return { ...candidate, readProfile, waitForProfile, app: await renderApp({ candidate, path }) };
}

async function chooseUnitedKingdom() {
  await pressButton(/^Country code/);
  await fillFields({ 'Search countries': 'uk' });
  await pressControl('radio', 'United Kingdom, +44');
}

async function fillNewRole(description: string) {
  await pressButton('Add a role');
  await fillFields({ 'Job title': 'Buyer', Company: 'Harbor Foods', 'Start year': '2012' });
  await fillFields({ 'Description (optional)': description });
  await pressButton('Start month: Choose');
  await pressControl('radio', 'Sep');
  await pressControl('switch', 'I work here now');
}

/** Saves a 50th role offline while another device adds one, so the server will refuse it. */
async function queueRoleOverLimit(description: string) {
  const { app, uid } = await openApp({ experience: Array(49).fill({}) }, 'profile/edit/experience');
  await fillNewRole(description);
  await app.goOffline();
  await updateRecord('profiles', uid, { 'experience.last': buildExperience({ id: 'last' }) });
  await pressButton('Save role');
  return app;
}

describe('the wizard', () => {
  it('acceptance check 1: new account gets a blank profile', async () => {
    await renderApp({ path: 'create-account' });

    await fillFields({ 'E-mail': `${crypto.randomUUID()}@example.com`, Password: 'correct horse battery' });
    await pressButton('Create account');

    expect(await screen.findByText('Profile 0% complete')).toBeOnTheScreen();
    for (const label of ['Full name', 'Headline (optional)', 'E-mail', 'Phone', 'City']) {
      expect(await screen.findByLabelText(label)).toHaveDisplayValue('');
    }
  });

  it('acceptance check 3: duplicate skill is blocked', async () => {
    const { readProfile, waitForProfile } = await openApp({ setupStep: 'skills', skills: ['Java'] });

    await fillFields({ 'Add a skill': 'java' });
    await pressButton('Add java');
    await pressControl('radio', 'Secondary');
    await pressButton('Save skill');

    expect(await screen.findByText('Skill already added')).toBeOnTheScreen();
    // The queue is ordered, so a saved skill would reach the server before the next step does.
    await pressButton('Close');
    await pressButton('Next');
    await waitForProfile({ setupStep: 'experience' });
    expect(Object.values((await readProfile()).skills)).toMatchObject([{ name: 'Java', kind: 'primary' }]);
  });

  it('saves a national phone number with the chosen country', async () => {
    const { waitForProfile, email } = await openApp(null);

    await fillFields({ 'Full name': 'अनु शर्मा', Phone: '020 7946 0958', City: 'London' });
    await pressButton('Use my sign-in address');
    await chooseUnitedKingdom();
    await pressButton('Next');

    await waitForProfile({ fullName: 'अनु शर्मा', email, phone: '+442079460958', setupStep: 'skills' });
  });

  it('clears the phone error when the right country is chosen', async () => {
    await openApp(null);
    await fillFields({ Phone: '020 7946 0958' });
    await pressButton('Next');
    await screen.findByText(/isn't a valid number/);

    await chooseUnitedKingdom();

    await waitFor(() => expect(screen.queryByText(/isn't a valid number/)).not.toBeOnTheScreen());
  });

  it('stays on Basics while they are invalid', async () => {
    await openApp(null);
    await fillFields({ 'Full name': 'M' });

    await pressButton('Next');

    expect(await screen.findByText('Enter your name, 2–80 characters')).toBeOnTheScreen();
  });

  it('resumes at the saved step after a restart', async () => {
    const { app } = await openApp({ setupStep: 'skills' });
    await pressButton('Next');

    await app.restart();

    expect(await screen.findByText('Step 3 of 6 · Experience')).toBeOnTheScreen();
  });

  it('restores unsubmitted text after a restart', async () => {
    const { app, uid } = await openApp(null);
    await fillFields({ 'Full name': 'Maya Oka' });
    await waitFor(async () => expect(await queryRecords(`profiles/${uid}/drafts`, {}, draftSchema)).toHaveLength(1));

    await app.restart();

    expect(await screen.findByDisplayValue('Maya Oka')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it("opens the previous step on Android's back button", async () => {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      await openApp({ setupStep: 'education' });
      await pressButton('Next');
      await screen.findByLabelText('Expected salary');

      await act(async () => addEventListener.mock.lastCall?.[1]());

      expect(await screen.findByText('Step 4 of 6 · Education')).toBeOnTheScreen();
    });
  }

  it('opens Home when the video is skipped', async () => {
    await openApp({ setupStep: 'introVideo' });

    await pressButton('Skip and finish');

    expect(await screen.findByText('Complete your skills to see matches')).toBeOnTheScreen();
  });

  it('stores the completeness after "I have no work experience yet"', async () => {
    const { waitForProfile } = await openApp({ setupStep: 'experience' });

    await pressControl('checkbox', 'I have no work experience yet');

    await waitForProfile({ hasNoExperience: true, completeness: 40 });
  });
});

describe('editing the profile', () => {
  it("keeps another device's change to a different field", async () => {
    const { app, uid, waitForProfile } = await openApp({}, 'profile/edit/basics');
    await fillFields({ City: 'Lisbon' });
    await app.goOffline();
    await updateRecord('profiles', uid, { headline: 'Written elsewhere' });

    await pressButton('Save');
    await app.goOnline();

    await waitForProfile({ city: 'Lisbon', headline: 'Written elsewhere' });
  });

  it('shows a salary back and saves that amount', async () => {
    const { uid } = await openApp({}, 'profile/edit/preferences');
    await pressButton(/^Currency/);
    await fillFields({ 'Search currencies': 'eur' });
    await pressControl('radio', 'Euro, EUR');

    await fillFields({ 'Expected salary': '85.000' });
    expect(await screen.findByText('€85,000 per year')).toBeOnTheScreen();
    await pressButton('Save');

    const salary = await waitFor(() => readRecord('salaries', uid, salarySchema));
    expect(salary).toMatchObject({ currentSalary: null, expectedSalary: 85000, salaryCurrency: 'EUR' });
  });

  it('shows a month entered in Kolkata unchanged in Los Angeles', async () => {
    setTimeZone('Asia/Kolkata');
    const { app } = await openApp({}, 'profile/edit/experience');
    await fillNewRole('');
    await pressButton('Save role');

    setTimeZone('America/Los_Angeles');
    await app.restart({ path: 'profile' });

    expect(await screen.findByText(/Sep 2012 – Present/)).toBeOnTheScreen();
  });

  it('marks a role that is saved offline as waiting', async () => {
    const { app } = await openApp({}, 'profile/edit/experience');
    await fillNewRole('');
    await app.goOffline();

    await pressButton('Save role');

    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  });

  it('keeps the reason and the text of a refused role across a restart', async () => {
    const description = 'Sourcing. '.repeat(150);
    const app = await queueRoleOverLimit(description);
    await app.goOnline();
    await screen.findByText("A change to your experience wasn't saved");

    await app.restart({ path: 'profile/edit/experience' });

    expect(await screen.findByText(/It goes over a limit/)).toBeOnTheScreen();
    await pressButton('Continue your draft');
    expect(await screen.findByDisplayValue(description)).toBeOnTheScreen();
  });

  it('keeps the text of a role that is refused while its form is open again', async () => {
    const app = await queueRoleOverLimit('Sourcing.');
    await waitFor(() =>
      expect(screen.queryByDisplayValue('Sourcing.', { includeHiddenElements: true })).not.toBeOnTheScreen(),
    );
    await pressButton(/Buyer/);
    await fillFields({ 'Job title': 'Senior Buyer' });

    await app.goOnline();

    await screen.findAllByText("A change to your experience wasn't saved", { includeHiddenElements: true });
    expect(await screen.findByDisplayValue('Sourcing.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Senior Buyer');
  });

  it('shows the saved values again when a draft is discarded', async () => {
    await openApp({ education: [{}] }, 'profile/edit/education');
    await pressButton(/BSc Computer Science/);
    await fillFields({ Qualification: 'MSc' });
    await pressButton('Close');
    await waitFor(() =>
      expect(screen.queryByDisplayValue('MSc', { includeHiddenElements: true })).not.toBeOnTheScreen(),
    );
    await pressButton(/BSc Computer Science/);

    await pressButton('Discard draft');

    expect(screen.getByLabelText('Qualification')).toHaveDisplayValue('BSc Computer Science');
  });

  it('opens no entry editor until the drafts have loaded', async () => {
    const { app, uid } = await openApp({ education: [{}] }, 'profile');
    await screen.findAllByText('Maya Okafor');
    await app.goOffline();

    await app.restart({
      path: 'profile/edit/education',
      prepare: ({ storage }) => storage.removeItem(`account/${uid}/cache/drafts`),
    });

    expect(await screen.findByText(/isn't saved on your phone yet/)).toBeOnTheScreen();
  });

  it('restores a removed skill with Undo', async () => {
    await openApp({ skills: ['Java'] }, 'profile/edit/skills');
    await pressButton(/^Java$/);
    await pressButton('Remove');
    await screen.findByText('0 of 15');

    await pressButton('Undo');

    expect(await screen.findByText('1 of 15')).toBeOnTheScreen();
  });
});

describe('import and export', () => {
  it('saves a reviewed import', async () => {
    const { app, waitForProfile } = await openApp({}, 'profile/import');
    app.services.setPickedFile('resume.json', '{"basics": {"name": "Other Name", "label": "Buyer"}}');

    await pressButton('Choose a file');
    await pressButton('Import 1 item');

    await waitForProfile({ fullName: 'Maya Okafor', headline: 'Buyer' });
  });

  it('says so when the PDF cannot be created', async () => {
    const { app } = await openApp({}, 'profile');
    app.services.documents.sharePdf.mockRejectedValue(new Error('no space left on device'));

    await pressButton(/Share as PDF/);

    expect(await screen.findByText(/Couldn't create the file/)).toBeOnTheScreen();
  });
});
