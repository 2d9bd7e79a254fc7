@import './base.css';
@import './controls.css';
@import './layout.css';
@import './cases.css';
