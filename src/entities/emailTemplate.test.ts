import { fillTemplate, findPlaceholderError, STARTER_TEMPLATE } from './emailTemplate';

const values = { name: 'Ann', absences: '2', course: 'Biology', section: 'Lab A', lates: '4' };

test('fills every placeholder', () => {
  const template = { subject: '{{course}} {{ section }}', body: '{{name}}: {{absences}}, {{lates}}' };
  expect(fillTemplate(template, values)).toEqual({ subject: 'Biology Lab A', body: 'Ann: 2, 4' });
});

test('a value that looks like a placeholder or a replacement pattern stays text', () => {
  expect(fillTemplate({ subject: '', body: '{{name}}' }, { ...values, name: '{{lates}} $&' }).body).toBe(
    '{{lates}} $&',
  );
});

test.each(['{{nmae}}', '{{Name}}', '{{}}', '{{constructor}}', '{{first name}}', '{{name}', '{name}}'])(
  'reports %s',
  (placeholder) => {
    expect(findPlaceholderError({ subject: 'Hello', body: `Dear ${placeholder},` })).toContain(
      `Unknown placeholder: ${placeholder}.`,
    );
  },
);

test('the starter template is valid', () => {
  expect(findPlaceholderError(STARTER_TEMPLATE)).toBeNull();
});
