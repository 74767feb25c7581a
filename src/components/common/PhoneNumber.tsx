import { AppText } from './AppText';

/** In groups as it is spoken. The opening mark keeps them in order within right-to-left text. */
const grouped = (phone: string) => phone.replace(/^(\+\d{2})(\d{2})(\d{3})/, '\u200e$1 $2 $3 ');

export const PhoneNumber = ({ phone }: { phone: string }) => (
  <AppText testID="phone-number" variant="heading" confined direction="ltr" centered>
    {grouped(phone)}
  </AppText>
);
