import { launchServices } from '../../../dev/testing/launchServices';
import { createWill } from '../../../dev/testing/wills';
import { ANDROID_REMOVAL_DELAY_MS } from '../createPdfSharing';
import { renderWillHtml } from './renderWillHtml';

jest.useFakeTimers();

describe('the HTML', () => {
  it('escapes every field', () => {
    const text = '<img src=x> & "{{title}}"';
    const html = renderWillHtml(
      createWill({
        testatorName: text,
        place: text,
        faithDeclaration: text,
        debts: text,
        bequests: [{ beneficiary: text, basisPoints: 1 }],
        burialWishes: text,
        witnesses: [{ name: text, date: null }],
      }),
    );

    expect(html).not.toContain('<img');
    expect(
      html.split('&#60;img src=x&#62; &#38; &#34;{{title}}&#34;'),
    ).toHaveLength(9);
  });

  it('gives each line the direction of its script', () => {
    const html = renderWillHtml(createWill({ debts: 'Aucune.\nالحمد لله' }));

    expect(html).toContain('dir="auto">الحمد لله</p>');
  });

  it('states the legal form, the civil law and the reserved share', () => {
    expect(renderWillHtml(createWill())).toMatch(
      /de votre main \(Code civil, article 970\).*droit civil.*réserve héréditaire/s,
    );
  });

  it('explains how to revoke an earlier will', () => {
    expect(renderWillHtml(createWill())).toContain(
      'Je révoque mes testaments antérieurs',
    );
  });

  describe('the text to copy', () => {
    const html = renderWillHtml(createWill({ status: 'locked' }));
    const [, text] = /class="copy">(.*?)<\/section>/s.exec(html);

    it('is worded as a will', () => {
      expect(text).toMatch(
        /Ceci est mon testament.*Je lègue 20.% de ma succession à/s,
      );
    });

    it('names no witness', () => {
      expect(text).not.toMatch(/témoin|Karim/i);
    });

    it('leaves the date to the day of the copy', () => {
      expect(text).not.toContain('2026');
    });
  });
});

describe('the temporary file', () => {
  it('outlasts the share sheet on Android, and is then removed', async () => {
    const { services, adapters } = await launchServices();
    await services.will.sharePdf(createWill());
    expect(adapters.pdfPrinter.files.size).toBe(1);

    await jest.advanceTimersByTimeAsync(ANDROID_REMOVAL_DELAY_MS);

    expect(adapters.pdfPrinter.files.size).toBe(0);
  });

  it('is removed with the share sheet on iOS', async () => {
    const deviceInfo = { platform: 'ios', appVersion: '1', buildNumber: '1' };
    const { services, adapters } = await launchServices({
      adapters: { deviceInfo },
    });

    await services.will.sharePdf(createWill());

    expect(adapters.pdfPrinter.files.size).toBe(0);
  });

  it('is removed when sharing fails', async () => {
    const { services, adapters } = await launchServices();
    adapters.sharing.shareFile = () => Promise.reject(new Error('no activity'));

    await expect(services.will.sharePdf(createWill())).rejects.toThrow();

    expect(adapters.pdfPrinter.files.size).toBe(0);
  });

  it('is removed by the next process after a crash', async () => {
    const { services, adapters } = await launchServices();
    await services.will.sharePdf(createWill());
    const { pdfPrinter } = adapters;
    const { device } = await launchServices({ adapters: { pdfPrinter } });

    await device.runBackgroundFetch();

    expect(pdfPrinter.files.size).toBe(0);
  });
});
