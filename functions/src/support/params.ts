import {defineInt, defineSecret} from 'firebase-functions/params';

// Mobile carriers put many phones behind one address, so these exceed the per-account limits.
export const accountsPerAddress = defineInt('ACCOUNTS_PER_ADDRESS_PER_HOUR', {default: 60});
export const failedCodesPerAddress = defineInt('FAILED_CODES_PER_ADDRESS_PER_HOUR', {default: 30});

/** Without a key, a hash of an IPv4 address can be reversed by enumeration. */
export const addressHashKey = defineSecret('ADDRESS_HASH_KEY');
