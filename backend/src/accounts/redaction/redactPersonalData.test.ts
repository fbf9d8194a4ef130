import { redactPersonalData } from './redactPersonalData';

function redactText(text, personalData) {
  return redactPersonalData(text, { fullName: '', phone: '', emails: [], ...personalData });
}

describe('names', () => {
  it.each([
    ['Maya Patel', 'Maya Patel was clear.', '[redacted] was clear.'],
    ['Maya Patel', 'MAYA and maya', '[redacted] and [redacted]'],
    ['Maya Patel', "Ms. Patel's design", "Ms. [redacted]'s design"],
    ['Maya Patel', 'Patel, Maya', '[redacted], [redacted]'],
    ['Maya Patel', 'Thanks, Maya. Maya did well.', 'Thanks, [redacted]. [redacted] did well.'],
    ['Maya Patel', 'github.com/mayapatel92', 'github.com/[redacted]92'],
    ['Maya Patel', 'Mayaさんは優秀です', '[redacted]さんは優秀です'],
    ['Maya R. Patel', 'Maya R. Patel knows R.', '[redacted] knows R.'],
    ['Maya (Mo) Patel', 'Mo was clear.', '[redacted] was clear.'],
    ['José Muñoz', 'Jose Munoz, or JOSÉ, at the café', '[redacted], or [redacted], at the café'],
    ['Jose Munoz', 'José was clear.', '[redacted] was clear.'],
    ['Jürgen Weiß', 'Juergen Weiss', '[redacted]'],
    ['Nguyễn Thị Hạnh', 'Hanh Nguyen did this.', '[redacted] did this.'],
    ['İpek Yılmaz', 'ipek YILMAZ', '[redacted]'],
    ["Sean O'Neil", 'O’Neil or ONeil', '[redacted] or [redacted]'],
    ['Anne-Marie Dubois', 'Anne-Marie, or Marie', '[redacted], or [redacted]'],
    ['Will Young', 'Will will lead a young team.', '[redacted] will lead a young team.'],
    ['Will Young', 'spoke to will young', 'spoke to [redacted]'],
    ['Ana de la Cruz', 'Ana de la Cruz habló de la base.', '[redacted] habló de la base.'],
    ['李明', '李明的说明很清楚。', '[redacted]的说明很清楚。'],
    ['李明', '李先生带了行李。', '[redacted]先生带了行李。'],
    ['王小明', '小明表现很好。', '[redacted]表现很好。'],
    ['山田太郎', '山田さんは優秀です。', '[redacted]さんは優秀です。'],
    ['田中翔', '田中さんと翔さん', '[redacted]さんと[redacted]さん'],
    ['山田 太郎', '山田太郎さん', '[redacted]さん'],
    ['김민수', '민수는 잘했습니다. 김씨는', '[redacted]는 잘했습니다. [redacted]씨는'],
    ['अनु शर्मा', 'अनु का अनुभव अच्छा है।', '[redacted] का अनुभव अच्छा है।'],
    ['Анна Иванова', 'Спасибо Анне Ивановой за анализ.', 'Спасибо [redacted] за анализ.'],
    ['أحمد حسن', 'شكرا لاحمد', 'شكرا ل[redacted]'],
  ])('redacts %s from "%s"', (fullName, text, expected) => {
    expect(redactText(text, { fullName })).toBe(expected);
  });

  it.each([
    ['Ann Li', 'Planning the annual list was reliable.'],
    ['Mark A. Long', 'A long answer missed a mark.'],
    ['An Do', 'Could do an excellent job.'],
    ['김민수', '설명할 수 있습니다.'],
    ['王建中', '他在面试中表现很好。'],
    ['', 'Clear answers.'],
  ])('keeps the ordinary words that resemble "%s"', (fullName, text) => {
    expect(redactText(text, { fullName })).toBe(text);
  });
});

describe('phone numbers', () => {
  it.each([
    ['+442079460958', '+442079460958'],
    ['+442079460958', '+44 20 7946 0958'],
    ['+442079460958', '+44 (0)20 7946 0958'],
    ['+442079460958', '(+44) 20 7946 0958'],
    ['+442079460958', '0044 20 7946 0958'],
    ['+442079460958', '(020) 7946-0958'],
    ['+442079460958', '7946 0958'],
    ['+12025550143', '1-202-555-0143'],
    ['+12025550143', '202.555.0143'],
    ['+4915123456789', '0151 / 234 567 89'],
    ['+79123456789', '8 (912) 345–67–89'],
    ['+919876543210', '९८७६५ ४३२१०'],
  ])('redacts %s written as %s', (phone, spelling) => {
    expect(redactText(`Call (${spelling}).`, { phone })).toBe('Call ([redacted]).');
  });

  it('keeps other numbers', () => {
    const text = 'Scored 4/5 in 2026, ticket 0958, office 020 7946 0000.';

    expect(redactText(text, { phone: '+442079460958' })).toBe(text);
  });
});

describe('e-mail addresses', () => {
  it('redacts each address whole, in any letter case', () => {
    const personalData = { fullName: 'Maya Patel', emails: ['maya+jobs@example.com', 'mp@example.org'] };

    expect(redactText('Maya+Jobs@Example.com, <mp@example.org>', personalData)).toBe('[redacted], <[redacted]>');
  });

  it('keeps an address that ends with the same characters', () => {
    expect(redactText('camp@example.org', { emails: ['mp@example.org', ''] })).toBe('camp@example.org');
  });
});
