export const software = `
JavaScript | JS | ECMAScript | ES6 | Java Script
TypeScript | TS??
Python | Python 3
Java | Core Java
C# | C Sharp
C++ | CPP??
C??
Go? | Golang
Rust?
Ruby??
PHP
Swift?
Kotlin
Scala
Objective-C | ObjC
Dart?
Elixir?
Erlang
Haskell
Clojure
F#
Perl
Lua
Groovy?
Julia??
Fortran
COBOL
Visual Basic | VB.NET
VBA | Visual Basic for Applications
Assembly language | Assembler??
Solidity?
Delphi?
ABAP
Apex??
HTML | HTML5
CSS | CSS3
Sass | SCSS
Tailwind CSS | Tailwind?
Bootstrap?
Material UI | MUI
React? | React.js
React Native
Redux
Angular? | Angular.js
Vue.js | Vue
Svelte | SvelteKit
Next.js
Nuxt | Nuxt.js
Ember.js
jQuery
Three.js
WebGL
WebAssembly | Wasm
Webpack
Vite?
Storybook?
Node.js | Node?
Express?? | Express.js
NestJS
Deno
Django
Flask?
FastAPI
Celery??
Ruby on Rails | Rails? | RoR
Laravel
Symfony
Spring?? | Spring Framework
Spring Boot
Hibernate?
Java EE | J2EE | Jakarta EE
.NET | dotnet | .NET Core | .NET Framework
ASP.NET | ASP.NET Core
Entity Framework
Blazor
WPF
Xamarin
Flutter?
Expo??
Ionic??
Electron??
Qt?
Android
iOS
SwiftUI
Jetpack Compose
Xcode
Unity?? | Unity3D
Unreal Engine
OpenGL
CUDA
REST APIs | REST? | REST API | RESTful | RESTful API | RESTful services
API design | API development
APIs | API
GraphQL
gRPC
SOAP?
WebSockets | WebSocket
OpenAPI | Swagger?
OAuth | OAuth2
JSON
XML
YAML
Web services
Microservices | Microservice | Micro services
Distributed systems
Event-driven architecture
System design | Systems design
Software architecture
Domain-driven design | DDD
Design patterns
Object-oriented programming | OOP | Object-oriented design
Functional programming
Data structures
Algorithms
Concurrency | Multithreading
Software development | Software engineering
Programming?? | Coding?? | Computer programming
Web development
Front-end development | Frontend development | Front-end??
Back-end development | Backend development | Back-end??
Full-stack development | Full-stack
Mobile development | Mobile app development
Game development
Embedded systems | Embedded software
Firmware
RTOS
Blockchain
Internet of Things | IoT
Git
GitHub
GitLab
Bitbucket
Subversion? | SVN
Version control | Source control
Code review
Debugging
Maven?
Gradle
CMake
npm
Visual Studio
VS Code | Visual Studio Code
IntelliJ | IntelliJ IDEA
Software testing
Testing??
Unit testing | Unit test
Integration testing | Integration test
Test automation | Automated testing | Automated test
Manual testing
Regression testing | Regression test
End-to-end testing | E2E testing
Contract testing
Performance testing | Load testing
Test-driven development | TDD
Behaviour-driven development | BDD
Jest?
Mocha??
Cypress?
Playwright?
Selenium?
JUnit
pytest
Cucumber??
Postman??
JMeter
WordPress
Drupal
Magento
Accessibility?? | Web accessibility | WCAG | a11y
Performance optimisation | Performance tuning
Regular expressions | Regex
SDLC | Software development life cycle
`;
