export interface Currency {
  code: string;
  name: string;
  sign: string;
}

const CURRENCIES: readonly Currency[] = [
  { code: 'AED', name: 'UAE dirham', sign: 'Dh' },
  { code: 'ARS', name: 'Argentine peso', sign: '$' },
  { code: 'AUD', name: 'Australian dollar', sign: '$' },
  { code: 'BDT', name: 'Bangladeshi taka', sign: 'Tk' },
  { code: 'BHD', name: 'Bahraini dinar', sign: 'BD' },
  { code: 'BOB', name: 'Bolivian boliviano', sign: 'Bs' },
  { code: 'BRL', name: 'Brazilian real', sign: 'R$' },
  { code: 'CAD', name: 'Canadian dollar', sign: '$' },
  { code: 'CHF', name: 'Swiss franc', sign: 'Fr' },
  { code: 'CLP', name: 'Chilean peso', sign: '$' },
  { code: 'CNY', name: 'Chinese yuan', sign: '¥' },
  { code: 'COP', name: 'Colombian peso', sign: '$' },
  { code: 'CRC', name: 'Costa Rican colón', sign: '₡' },
  { code: 'CZK', name: 'Czech koruna', sign: 'Kč' },
  { code: 'DKK', name: 'Danish krone', sign: 'kr' },
  { code: 'DOP', name: 'Dominican peso', sign: 'RD$' },
  { code: 'EGP', name: 'Egyptian pound', sign: '£' },
  { code: 'EUR', name: 'Euro', sign: '€' },
  { code: 'GBP', name: 'British pound', sign: '£' },
  { code: 'GHS', name: 'Ghanaian cedi', sign: '₵' },
  { code: 'GTQ', name: 'Guatemalan quetzal', sign: 'Q' },
  { code: 'HKD', name: 'Hong Kong dollar', sign: '$' },
  { code: 'HUF', name: 'Hungarian forint', sign: 'Ft' },
  { code: 'IDR', name: 'Indonesian rupiah', sign: 'Rp' },
  { code: 'ILS', name: 'Israeli shekel', sign: '₪' },
  { code: 'INR', name: 'Indian rupee', sign: '₹' },
  { code: 'ISK', name: 'Icelandic króna', sign: 'kr' },
  { code: 'JOD', name: 'Jordanian dinar', sign: 'JD' },
  { code: 'JPY', name: 'Japanese yen', sign: '¥' },
  { code: 'KES', name: 'Kenyan shilling', sign: 'KSh' },
  { code: 'KRW', name: 'South Korean won', sign: '₩' },
  { code: 'KWD', name: 'Kuwaiti dinar', sign: 'KD' },
  { code: 'KZT', name: 'Kazakhstani tenge', sign: '₸' },
  { code: 'MAD', name: 'Moroccan dirham', sign: 'DH' },
  { code: 'MXN', name: 'Mexican peso', sign: '$' },
  { code: 'MYR', name: 'Malaysian ringgit', sign: 'RM' },
  { code: 'NGN', name: 'Nigerian naira', sign: '₦' },
  { code: 'NOK', name: 'Norwegian krone', sign: 'kr' },
  { code: 'NZD', name: 'New Zealand dollar', sign: '$' },
  { code: 'OMR', name: 'Omani rial', sign: 'RO' },
  { code: 'PEN', name: 'Peruvian sol', sign: 'S/' },
  { code: 'PHP', name: 'Philippine peso', sign: '₱' },
  { code: 'PKR', name: 'Pakistani rupee', sign: 'Rs' },
  { code: 'PLN', name: 'Polish złoty', sign: 'zł' },
  { code: 'PYG', name: 'Paraguayan guaraní', sign: '₲' },
  { code: 'QAR', name: 'Qatari riyal', sign: 'QR' },
  { code: 'RON', name: 'Romanian leu', sign: 'lei' },
  { code: 'RSD', name: 'Serbian dinar', sign: 'din' },
  { code: 'RUB', name: 'Russian rouble', sign: '₽' },
  { code: 'SAR', name: 'Saudi riyal', sign: 'SR' },
  { code: 'SEK', name: 'Swedish krona', sign: 'kr' },
  { code: 'SGD', name: 'Singapore dollar', sign: '$' },
  { code: 'THB', name: 'Thai baht', sign: '฿' },
  { code: 'TND', name: 'Tunisian dinar', sign: 'DT' },
  { code: 'TRY', name: 'Turkish lira', sign: '₺' },
  { code: 'TWD', name: 'New Taiwan dollar', sign: 'NT$' },
  { code: 'UAH', name: 'Ukrainian hryvnia', sign: '₴' },
  { code: 'USD', name: 'US dollar', sign: '$' },
  { code: 'UYU', name: 'Uruguayan peso', sign: '$' },
  { code: 'VND', name: 'Vietnamese dong', sign: '₫' },
  { code: 'ZAR', name: 'South African rand', sign: 'R' },
];

/** A currency that is not listed has its code for a name and a sign. */
export function getCurrency(code: string): Currency {
  return CURRENCIES.find((currency) => currency.code === code) ?? { code, name: code, sign: code };
}

/** Matches by code or name, with `preferredCodes` first. Any other three letters are a code. */
export function searchCurrencies(query: string, preferredCodes: readonly string[]): Currency[] {
  const text = query.trim().toUpperCase();
  const codes = new Set([...preferredCodes, ...CURRENCIES.map(({ code }) => code)]);
  const matches = [...codes]
    .map(getCurrency)
    .filter(({ code, name }) => `${code} ${name.toUpperCase()}`.includes(text));
  return matches.length === 0 && /^[A-Z]{3}$/.test(text) ? [getCurrency(text)] : matches;
}
