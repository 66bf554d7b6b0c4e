@import 'tailwindcss';
@import 'uniwind';
/* Before HeroUI's styles: in a browser, ScopedTheme applies only the first definition of a theme. */
@import './ui/theme/palette.css';
@import 'heroui-native/styles';
@import './ui/theme/tokens.css';
