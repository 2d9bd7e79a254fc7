// Importing this leaves only the parts of Intl that a phone's JavaScript engine has.
const IN_HERMES = ['Collator', 'NumberFormat', 'DateTimeFormat', 'getCanonicalLocales'];

for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!IN_HERMES.includes(name)) Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
