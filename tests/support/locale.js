/** Formats numbers as a device with `locale` does, in the tests of the enclosing block. */
export const mockNumberLocale = (locale) => {
  const { format } = new Intl.NumberFormat(locale);
  beforeEach(() => {
    jest.spyOn(Intl.NumberFormat.prototype, 'format', 'get').mockReturnValue(format);
  });
  afterEach(() => jest.restoreAllMocks());
};
