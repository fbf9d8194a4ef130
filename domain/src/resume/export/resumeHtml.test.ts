import { BLANK_PROFILE_FIELDS } from '../../records';
import type { ProfileFields } from '../../records';
import { renderResumeHtml } from './resumeHtml';

function buildProfileWithText(text: string): ProfileFields {
  const period = { startDate: '2020-01-01', endDate: null, current: true };
  return {
    ...BLANK_PROFILE_FIELDS,
    fullName: text,
    headline: text,
    email: text,
    phone: text,
    city: text,
    skills: { a: { id: 'a', name: text, kind: 'primary', level: 'expert', years: 1 } },
    experience: { b: { id: 'b', company: text, role: text, description: text, ...period } },
    education: { c: { id: 'c', institution: text, qualification: text, startYear: 2015, endYear: null } },
  };
}

it('escapes markup in every text field', () => {
  const html = renderResumeHtml(buildProfileWithText('<img src=x> R&D'));

  expect(html).not.toContain('<img');
  expect(html).toContain('<h1>&lt;img src=x&gt; R&amp;D</h1>');
});

it('sets a line that starts with a bullet as a list item', () => {
  expect(renderResumeHtml(buildProfileWithText('Payments\n- Fast'))).toContain(
    '<p>Payments</p><p class="bullet">Fast</p>',
  );
});

it('leaves out the heading of an empty section', () => {
  expect(renderResumeHtml(BLANK_PROFILE_FIELDS)).not.toContain('<h2>');
});
