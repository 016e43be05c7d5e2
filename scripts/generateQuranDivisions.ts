// quran-meta ships three readings and depends on a code formatter, so the app takes only these lists.
import { writeFile } from 'node:fs/promises';

const OUTPUT_PATH = 'src/domain/quran/divisions.generated.json';
const QUARTERS_PER_HIZB = 4;

async function generateQuranDivisions(): Promise<void> {
  const { HizbQuarterList, JuzList, PageList, SurahList } =
    await import('quran-meta/hafs');
  // Each list of quran-meta has a sentinel at both ends.
  const divisions = {
    surah: SurahList.slice(1, -1).map(([firstOrdinal]) => firstOrdinal),
    page: PageList.slice(1, -1),
    juz: JuzList.slice(1, -1),
    hizb: HizbQuarterList.slice(1, -1).filter(
      (_, index) => index % QUARTERS_PER_HIZB === 0,
    ),
  };
  await writeFile(OUTPUT_PATH, `${JSON.stringify(divisions)}\n`);
}

void generateQuranDivisions();
