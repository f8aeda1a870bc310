// Node reads LC_ALL at start-up, which is before Jest loads its configuration, so the default is set here.
Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
  construct: (DateTimeFormat, [locales = 'en-GB', options]) => new DateTimeFormat(locales, options),
});
