import { formatCertificates } from './formatCertificates';
import { createCpdRecord, createEvent, createRegistration } from '../../../test/factories';

const NOW = new Date('2027-03-20T14:00:00Z');

function getText(markup: string) {
  return markup.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

test('names the attendee, the provider and each session', () => {
  const registration = createRegistration({ cpdNumber: 'DEN0001234567' });
  const record = createCpdRecord({ title: 'Composites', speakerNames: ['Dr Mei Tanaka'] }, { registration });

  const text = getText(formatCertificates([record], NOW));

  expect(text).toContain('Priya Raman CPD registration number DEN0001234567');
  expect(text).toContain('18 Mar 2027 Composites Dr Mei Tanaka Scientific 1');
  expect(text).toContain('CPD provider Cuspid Events Issued 21 March 2027');
});

test('each event gets a certificate with its own total', () => {
  const event = createEvent();
  const records = [
    createCpdRecord({ cpdHours: 1 }, { event }),
    createCpdRecord({ cpdHours: 0.5 }, { event }),
    createCpdRecord({ cpdHours: 2 }, { event: createEvent() }),
  ];

  const text = getText(formatCertificates(records, NOW));

  expect(text.match(/Total CPD hours \S+/g)).toEqual(['Total CPD hours 1.5', 'Total CPD hours 2']);
});

test("markup in users' and organisers' text stays text", () => {
  const markup = '<b>A & B</b>';
  const record = createCpdRecord(
    { title: markup, speakerNames: [markup] },
    {
      event: createEvent({ name: markup, venueName: markup, cpdProvider: markup }),
      registration: createRegistration({ firstName: markup, lastName: markup, cpdNumber: markup }),
    },
  );

  const certificate = formatCertificates([record], NOW);

  expect(certificate).not.toContain('<b>');
  expect(certificate).toContain('&#60;b&#62;A &#38; B&#60;/b&#62;');
});

test('refers to no external resource, so that it prints offline', () => {
  expect(formatCertificates([createCpdRecord()], NOW)).not.toMatch(/src=|href=|url\(|@import/);
});
