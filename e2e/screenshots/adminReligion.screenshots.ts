import { test } from '../support/backOffice';
import { captureScreen } from '../support/captureScreen';

/** For each menu entry: the row opened at each level, and the name of the picture that follows. */
const SECTIONS = [
  {
    menuItem: 'Invocations',
    list: 'occasions',
    steps: [
      ['Le matin', 'occasion'],
      ['Demander la santé', 'invocation'],
    ],
  },
  { menuItem: 'Noms d’Allah', list: 'names', steps: [['Al-Malik', 'name']] },
  { menuItem: 'Glossaire', list: 'glossary', steps: [['Adab', 'term']] },
  { menuItem: 'Alphabet', list: 'letters', steps: [['Alif', 'letter']] },
  {
    menuItem: 'Vocabulaire',
    list: 'vocabulary',
    steps: [
      ['La famille', 'words'],
      ['Père', 'word'],
    ],
  },
  {
    menuItem: 'Quiz',
    list: 'quiz-themes',
    steps: [
      ['La prière', 'quiz-theme'],
      ['Cinq', 'quiz-question'],
    ],
  },
];

for (const { menuItem, list, steps } of SECTIONS) {
  test(`Back office: ${list}`, async ({ openBackOffice }) => {
    const page = await openBackOffice();
    await page.getByRole('menuitem', { name: menuItem }).click();
    let pictureName: string | undefined = list;
    for (const [name, nextPictureName] of steps) {
      const cell = page.getByRole('cell', { name, exact: true });
      await cell.waitFor();
      await captureScreen(page, `admin/${pictureName}`);
      await cell.click();
      pictureName = nextPictureName;
    }
    await page.getByRole('button', { name: 'Enregistrer' }).waitFor();
    await captureScreen(page, `admin/${pictureName}`);
  });
}
