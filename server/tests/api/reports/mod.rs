mod csv_content;
mod files;
mod pdf_content;
mod s3;
