export const data = `
SQL | Structured Query Language
PostgreSQL | Postgres
MySQL
MariaDB
SQLite
SQL Server | Microsoft SQL Server | MS SQL | MS SQL Server
T-SQL
PL/SQL
Oracle Database | Oracle?? | Oracle DB
NoSQL
MongoDB | Mongo
Redis
Cassandra?? | Apache Cassandra
DynamoDB
Elasticsearch | Elastic Search
Solr
Neo4j
Firebase
Supabase
FileMaker | FileMaker Pro
Databases
Relational databases | Relational database | RDBMS
Database design
Database administration | Database management
Snowflake?
BigQuery
Redshift? | Amazon Redshift
Databricks
ClickHouse
Apache Spark | Spark? | PySpark
Hadoop
Hive?? | Apache Hive
Kafka | Apache Kafka
Flink | Apache Flink
Airflow? | Apache Airflow
dbt??
ETL | ELT??
SSIS
SSRS
Informatica
Talend
Alteryx
Data engineering
Data pipelines | Data pipeline
Data warehousing | Data warehouse
Data lakes | Data lake
Data modelling | Data model
Data migration
Data integration
Data governance
Data quality
Data management
Data standards
Data cleaning | Data cleansing | Data wrangling
Data mining
Data analysis | Data analytics | Data analyses
Data science
Data visualisation
Big data
Metadata
Business intelligence | BI?
Power BI | Microsoft Power BI
Tableau
Looker? | Looker Studio
Qlik | QlikView | Qlik Sense
Cognos
Crystal Reports
DAX?
D3.js | D3?
Dashboards??
R?? | RStudio | R programming
SAS?
SPSS
Stata
MATLAB
pandas
NumPy
SciPy
Matplotlib
Jupyter | Jupyter Notebook
scikit-learn | sklearn
TensorFlow
PyTorch
Keras
JAX?
XGBoost
Hugging Face
LangChain
OpenCV
MLflow
MLOps
Machine learning | ML?
Deep learning
Neural networks | Neural network
Reinforcement learning
Artificial intelligence | AI?
Generative AI | GenAI
Large language models | LLMs | Large language model
Prompt engineering
Natural language processing | NLP
Computer vision
Recommender systems | Recommendation systems
Statistics?? | Statistical analysis
Statistical modelling
Predictive modelling | Predictive analytics
Regression analysis
Time series analysis | Time series
A/B testing | Split testing | A/B test
Econometrics
Web scraping
Operations research
Mathematics | Maths | Math
`;
