import { openURL } from 'expo-linking';

/** False when WhatsApp is not installed. Without a number, WhatsApp asks who the message is for. */
export function openWhatsApp(message: string, number: string | undefined): Promise<boolean> {
  const recipient = number === undefined ? '' : `phone=${number}&`;
  return openURL(`whatsapp://send?${recipient}text=${encodeURIComponent(message)}`).then(
    () => true,
    () => false,
  );
}
