export const infrastructure = `
AWS | Amazon Web Services
Azure | Microsoft Azure
Google Cloud | GCP? | Google Cloud Platform
Cloud computing | Cloud?? | Cloud infrastructure | Cloud services | Cloud platforms | Cloud technologies
AWS Lambda | Lambda??
Amazon S3 | S3??
Amazon EC2 | EC2
CloudFormation
Serverless
Heroku
Docker
Kubernetes | K8s
OpenShift
Helm??
Containers?? | Containerisation
Terraform
Pulumi
Ansible
Puppet??
Chef Infra
Infrastructure as code | IaC
DevOps
DevSecOps
Site reliability engineering | SRE
CI/CD | Continuous integration | Continuous delivery | Continuous deployment
Jenkins?
GitHub Actions
GitLab CI
CircleCI
TeamCity
Azure DevOps
Argo CD
Prometheus
Grafana
Datadog
Splunk
New Relic
Kibana
Nagios
Observability
RabbitMQ
Nginx
Apache HTTP Server
Tomcat
Linux
Unix
Ubuntu
Red Hat | RHEL
Windows?? | Microsoft Windows
Windows Server
macOS | Mac OS | OS X
Bash?
Shell scripting | Shell script
PowerShell
Scripting
VMware | vSphere
Hyper-V
Virtualisation
Citrix
Active Directory
Microsoft Entra ID | Azure AD
Microsoft Exchange | Exchange Server
Intune
SCCM
System administration | Systems administration | Sysadmin
Computer networking | Network administration | Network engineering
TCP/IP
DNS
DHCP
VPN
LAN?
WAN?
BGP
VoIP
Cisco??
CCNA
CCNP
Firewalls | Firewall
Load balancing
Cybersecurity | Cyber security | Information security | IT security | InfoSec
Network security
Application security
Cloud security
Penetration testing | Pen testing
Vulnerability management | Vulnerability assessment
Threat modelling
Incident response
Incident management
SIEM
Identity and access management | IAM
Single sign-on | SSO
Cryptography
Digital forensics
OWASP
ISO 27001
SOC 2
PCI DSS
NIST
CISSP
CompTIA A+
CompTIA Security+ | Security+
Wireshark
Disaster recovery
Backup and recovery
ITIL
ServiceNow
Technical support | IT support | Tech support
Help desk | Service desk
Desktop support
High-performance computing | HPC
`;
