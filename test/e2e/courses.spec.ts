import { expect, test } from './fixtures';

test('a course needs a name', async ({ app }) => {
  await app.tapButtons('Add course', 'Save');
  await expect(app.findText('Enter the course name')).toBeVisible();
});

test('closing a form with typed text asks first and keeps the text', async ({ app }) => {
  await app.tapControl('Add course');
  await app.fillFields({ 'Course name': 'Algebra' });
  await app.tapButtons('Cancel', 'Keep editing');
  await expect(app.findField('Course name')).toHaveValue('Algebra');
});

test('a failed save shows an error and keeps the input', async ({ app }) => {
  await expect(app.findText('No courses yet')).toBeVisible();
  await app.setPanelSwitch('Database', 'writes fail');
  await app.addCourse('Algebra');
  await expect(app.findText('could not be saved')).toBeVisible();
  await expect(app.findField('Course name')).toHaveValue('Algebra');
});

test('meeting days give the next session date', async ({ app }) => {
  await app.addCourse();
  await app.tapButtons('Section options', 'Edit section');
  await app.tapControl('Thursday', 'checkbox');
  await app.tapButtons('Save', 'Back');
  await expect(app.findControl('Lab A, 0 students · next Thu 14 Jan')).toBeVisible();
});

test('a course can be renamed', async ({ app }) => {
  await app.addCourse();
  await app.tapButtons('Back', 'Options for Cell Biology', 'Edit course');
  await app.fillFields({ 'Course name': 'Genetics' });
  await app.tapControl('Save');
  await expect(app.findControl('Genetics', 'heading')).toBeVisible();
});

test('a deleted section can be replaced by a new one', async ({ app }) => {
  await app.addCourse();
  await app.tapButtons('Section options', 'Delete section');
  await app.fillFields({ 'Type DELETE to confirm': 'DELETE' });
  await app.tapButtons('Delete section', 'Add section');
  await app.fillFields({ 'Section name': 'Lab B' });
  await app.tapControl('Save');
  await expect(app.findControl(/^Lab /)).toHaveText([/^Lab B/]);
});

test('deleting a course needs the typed confirmation', async ({ app }) => {
  await app.addCourse();
  await app.tapButtons('Back', 'Options for Cell Biology', 'Delete course');
  await expect(app.findControl('Delete course')).toBeDisabled();
  await app.fillFields({ 'Type DELETE to confirm': 'DELETE' });
  await app.tapControl('Delete course');
  await expect(app.findText('No courses yet')).toBeVisible();
});

test('the drawer reaches each area from any other, repeatedly', async ({ app }) => {
  for (const name of ['Settings', 'Export', 'Settings', 'Courses', 'Export', 'Courses']) {
    await app.openArea(name);
    await expect(app.findControl(name, 'heading')).toBeVisible();
  }
});
